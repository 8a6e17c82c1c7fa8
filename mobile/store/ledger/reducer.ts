import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { LedgerChange } from './entry';
import { applyChange, type Shelves } from './shelves';

interface Ledger {
  shelves: Shelves;
  /** Swims are read after the first screen is up, so that launch does not wait for them. */
  swims: 'loading' | 'ready' | 'failed';
  /** How many stored values could not be read. They are left on the phone as they are. */
  unreadable: number;
}

export const ledgerChanged = createAction<LedgerChange>('ledger/changed');
export const shelvesRead = createAction<Partial<Ledger> & Pick<Ledger, 'shelves' | 'unreadable'>>(
  'ledger/shelvesRead',
);
export const shelvesReread = createAction<Shelves>('ledger/shelvesReread');
export const swimsUnreachable = createAction('ledger/swimsUnreachable');

const EMPTY: Ledger = { shelves: new Map(), swims: 'loading', unreadable: 0 };

/** A plain reducer: Immer would walk and freeze every swim that passes through. */
export function ledgerReducer(ledger: Ledger = EMPTY, action: UnknownAction): Ledger {
  if (ledgerChanged.match(action)) {
    return { ...ledger, shelves: applyChange(ledger.shelves, action.payload) };
  }
  if (shelvesRead.match(action)) {
    const { shelves, unreadable, swims = ledger.swims } = action.payload;
    return {
      shelves: new Map([...ledger.shelves, ...shelves]),
      swims,
      unreadable: ledger.unreadable + unreadable,
    };
  }
  if (shelvesReread.match(action)) return { ...ledger, shelves: action.payload };
  return swimsUnreachable.match(action) ? { ...ledger, swims: 'failed' } : ledger;
}
