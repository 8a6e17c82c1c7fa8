import type { ReactElement } from 'react';

import { useAccountState } from '@/store/hooks';
import { findEntry } from '@/store/ledger/shelves';

import { FlaggedEntry } from './FlaggedEntry';

/** Draws nothing unless the swim is in a conflict, was refused, or has lost its swimmer. */
export function ConflictCard({ swimId }: { swimId: string }): ReactElement | null {
  const entry = useAccountState((state) => findEntry(state.ledger.shelves, 'swim', swimId));
  return entry ? <FlaggedEntry entry={entry} /> : null;
}
