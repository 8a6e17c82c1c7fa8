import type { ReactElement } from 'react';

import { Page } from '@/components/core/Page';

export function SettingsScreen(): ReactElement {
  return <Page label="Settings">{null}</Page>;
}
