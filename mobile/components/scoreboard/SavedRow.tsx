import { bestOf, verdictOn } from '@swim/domain/bests';
import { formatGap, formatTime } from '@swim/domain/time/format';
import type { ReactElement } from 'react';

import type { RowLink } from '@/hooks/useBoardImport';
import { useAccountState } from '@/store/hooks';
import { selectSwimsOf } from '@/store/selectors/records';

import { InfoRow } from '../core/InfoRow';
import { Tag } from '../core/Tag';

/** What Confirm did for one swimmer, and whether it was a personal best. */
export function SavedRow({ swimmer, outcome }: RowLink): ReactElement {
  const swims = useAccountState((state) => selectSwimsOf(state, swimmer.id));
  if (outcome.does !== 'saveSwim') {
    const detail = outcome.does === 'setLane' ? `Lane ${outcome.entry.lane}` : 'Not entered';
    return <InfoRow title={swimmer.name} details={[detail]} />;
  }
  const { swim } = outcome;
  const { outcome: standing, gapMs } = verdictOn(swim, bestOf(swims, swim, swim.id));
  return (
    <InfoRow
      title={swimmer.name}
      details={[
        formatTime(swim.totalMs),
        gapMs !== undefined && formatGap(gapMs),
        standing === 'first' && 'First time',
        standing === 'void' && 'DQ',
      ]}
      trailing={standing === 'best' && <Tag best>PB</Tag>}
    />
  );
}
