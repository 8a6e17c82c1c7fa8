import type { ReactElement } from 'react';

import { AppText } from './AppText';

/** An error, read out as it appears. Draws nothing without one. */
export function ProblemText({ children }: { children?: string }): ReactElement | null {
  return children ? (
    <AppText role="alert" look="small" tint="slower">
      {children}
    </AppText>
  ) : null;
}
