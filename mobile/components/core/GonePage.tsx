import type { ReactElement } from 'react';

import { useBack } from '@/hooks/useBack';

import { EmptyState } from './EmptyState';
import { Page } from './Page';

const GONE = {
  swim: {
    icon: 'slash',
    title: 'This swim is no longer here',
    body: 'It was deleted, or its swimmer is no longer shared with you.',
  },
  swimmer: {
    icon: 'user-x',
    title: 'This swimmer is gone',
    body: 'They were deleted or archived, or are no longer shared with you.',
  },
  event: {
    icon: 'calendar',
    title: 'This event is gone',
    body: 'It was deleted, perhaps on another phone.',
  },
} as const;

interface Props {
  label: string;
  what: keyof typeof GONE;
}

/** Stands in for a screen whose subject went while it was open. */
export function GonePage({ label, what }: Props): ReactElement {
  const back = useBack();
  return (
    <Page label={label} leave={back}>
      <EmptyState {...GONE[what]} action={{ label: 'Go back', onPress: back.onPress }} />
    </Page>
  );
}
