import type { ReactElement } from 'react';

import { Page } from '@/components/core/Page';

export function ProgressScreen(): ReactElement {
  return <Page label="Progress">{null}</Page>;
}
