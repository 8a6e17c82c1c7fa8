import type { ReactElement } from 'react';

import { useBack } from '@/hooks/useBack';

import { EmptyState } from '../core/EmptyState';
import { Page } from '../core/Page';

/** Stands in for a screen whose swim went while it was open. */
export function SwimGone(): ReactElement {
  const back = useBack();
  return (
    <Page label="Swim" leave={back}>
      <EmptyState
        icon="slash"
        title="This swim is no longer here"
        body="It was deleted, or its swimmer is no longer shared with you."
        action={{ label: 'Go back', onPress: back.onPress }}
      />
    </Page>
  );
}
