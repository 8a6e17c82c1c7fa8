import type { ReactElement } from 'react';

import { Page } from '@/components/core/Page';

export function MeetsStack(): ReactElement {
  return <Page label="Meets">{null}</Page>;
}
