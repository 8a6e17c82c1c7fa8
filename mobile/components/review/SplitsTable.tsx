import { gapAt, type Lap, lapsOf } from '@swim/domain/laps';
import type { Performance } from '@swim/domain/records/swim';
import { splitsOrFinish } from '@swim/domain/review/draft';
import { wallName } from '@swim/domain/strokes/guides';
import { gapCell } from '@swim/domain/strokes/stretches';
import { formatTime } from '@swim/domain/time/format';
import type { ReactElement } from 'react';

import { type FigureRow, FigureTable } from '../core/FigureTable';

interface Props {
  swim: Performance;
  best: Performance | undefined;
  /** For each cumulative time. */
  testID?: string;
  extras?: (lap: Lap, index: number) => Pick<FigureRow, 'problem' | 'note' | 'onEdit'>;
}

export function SplitsTable({ swim, best, testID, extras }: Props): ReactElement {
  const rows = lapsOf(splitsOrFinish(swim)).map((lap, index) => ({
    label: wallName(swim, lap.distance),
    cells: [
      { text: formatTime(lap.cumulativeMs), testID },
      { text: lap.lapMs > 0 ? formatTime(lap.lapMs) : '–' },
      ...(best ? [gapCell(gapAt(lap, best))] : []),
    ],
    ...extras?.(lap, index),
  }));
  return <FigureTable headings={['At', 'Split', 'Lap', ...(best ? ['vs PB'] : [])]} rows={rows} />;
}
