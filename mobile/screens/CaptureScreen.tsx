import type { ReactElement } from 'react';

import { Page } from '@/components/core/Page';

export function CaptureScreen(): ReactElement {
  return <Page label="Capture">{null}</Page>;
}
