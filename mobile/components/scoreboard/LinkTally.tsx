import type { ReactElement } from 'react';

import type { BoardImport } from '@/hooks/useBoardImport';
import { countOf } from '@/lib/wording';

import { AppText } from '../core/AppText';

/** A heat runs to several screens, so what Confirm will take and leave is counted beside it. */
export function LinkTally({ board }: { board: BoardImport }): ReactElement {
  const linked = board.links.filter(Boolean).length;
  const suggested = board.suggestions.filter(Boolean).length;
  return (
    <AppText look="small" align="center">
      {linked} of {countOf(board.links.length, 'row')} linked
      {suggested > 0 && `, ${suggested} more suggested`}
    </AppText>
  );
}
