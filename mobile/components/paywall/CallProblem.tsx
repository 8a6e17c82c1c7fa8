import type { ReactElement, ReactNode } from 'react';

import { CallFailure, NEEDS_CONNECTION } from '@/lib/api/failure';

import { Notice } from '../core/Notice';

interface Props {
  error: Error | undefined;
  /** Compact buttons. */
  children?: ReactNode;
}

/** Why tips, a plan or a photo's rows did not come. Draws nothing without an error. */
export function CallProblem({ error, children }: Props): ReactElement | null {
  if (!error) return null;
  const cause =
    error.message === NEEDS_CONNECTION ? 'The server could not be reached.' : error.message;
  const wording =
    error instanceof CallFailure ? { title: NEEDS_CONNECTION, body: cause } : { title: cause };
  return (
    <Notice urgent {...wording}>
      {children}
    </Notice>
  );
}
