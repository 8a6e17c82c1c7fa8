import type { ReactElement } from 'react';

import { useAccountState } from '@/store/hooks';
import type { Entry } from '@/store/ledger/entry';
import { flagOf } from '@/store/ledger/queue';

import { LostEditCard } from './LostEditCard';
import { SetAsideCard } from './SetAsideCard';

export function FlaggedEntry({ entry }: { entry: Entry }): ReactElement | null {
  const flag = useAccountState((state) => flagOf(state.ledger.shelves, entry));
  if (!flag) return null;
  return flag === 'conflict' && entry.kind === 'swim' ? (
    <LostEditCard entry={entry as Entry<'swim'>} />
  ) : (
    <SetAsideCard entry={entry} stranded={flag === 'stranded'} />
  );
}
