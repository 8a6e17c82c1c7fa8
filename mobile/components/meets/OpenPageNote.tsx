import type { ReactElement } from 'react';

import { notifier } from '@/lib/device/notifications';

import { Notice } from '../core/Notice';

export function OpenPageNote(): ReactElement | null {
  return notifier.needsOpenPage ? (
    <Notice
      icon="bell"
      title="Keep this page open"
      body="In a browser, reminders come only while this page is open."
    />
  ) : null;
}
