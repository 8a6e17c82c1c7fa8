import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { Page } from './Page';

/** What stands in for the whole app when it cannot go on. */
export function Breakdown({ body, onRetry }: { body: string; onRetry: () => void }): ReactElement {
  return (
    <Page label="Swim Meet Timing" title="A false start">
      <EmptyState
        icon="alert-circle"
        title="Something went wrong"
        body={body}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </Page>
  );
}
