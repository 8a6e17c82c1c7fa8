import { POOLS } from '@swim/domain/events';
import { type ComparedLap, compareLaps } from '@swim/domain/progress/compare';
import type { Swim } from '@swim/domain/records/swim';
import { wallName } from '@swim/domain/strokes/guides';
import { gapCell } from '@swim/domain/strokes/stretches';
import { formatGap, formatTime } from '@swim/domain/time/format';
import { type ReactElement, useState } from 'react';

import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { type FigureRow, FigureTable } from '../core/FigureTable';
import { Notice } from '../core/Notice';
import { Stack } from '../core/Stack';
import { Tiles } from '../core/Tiles';

interface Props {
  swim: Swim;
  other: Swim;
}

const VIEWS = [
  { value: 'laps', label: 'Each lap' },
  { value: 'splits', label: 'From the start' },
] as const;

/** Two swims of an event side by side, and where the first gained and lost the most. */
export function LapComparison({ swim, other }: Props): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('laps');
  const laps = compareLaps(swim, other);
  if (laps.length === 0 || (laps.length === 1 && laps[0]?.distance === swim.distance)) {
    return (
      <Notice
        title="No laps to compare"
        body="That needs a split at the same wall in both swims."
      />
    );
  }
  const rowOf = (lap: ComparedLap): FigureRow => {
    const [ownMs, otherMs, gapMs] =
      view === 'laps'
        ? [lap.lapMs, lap.otherLapMs, lap.lapGapMs]
        : [lap.cumulativeMs, lap.cumulativeMs - lap.gapMs, lap.gapMs];
    return {
      label: wallName(swim, lap.distance),
      cells: [{ text: formatTime(ownMs) }, { text: formatTime(otherMs) }, gapCell(gapMs)],
    };
  };
  const byGap = [...laps].sort((a, b) => a.lapGapMs - b.lapGapMs);
  const swings = [
    { label: 'Gained most', lap: byGap.find(({ lapGapMs }) => lapGapMs < 0) },
    { label: 'Lost most', lap: byGap.filter(({ lapGapMs }) => lapGapMs > 0).at(-1) },
  ].flatMap(({ label, lap }) => (lap ? [{ label, lap }] : []));
  return (
    <>
      {swings.length > 0 && (
        <Card>
          {swings.map(({ label, lap }) => (
            <Stack key={label} across="spread" accessible>
              <Stack gap={0} grow={1}>
                <AppText look="strong">{label}</AppText>
                <AppText look="detail">
                  {`${lap.from}–${lap.distance} ${POOLS[swim.course].unit}`}
                </AppText>
              </Stack>
              <AppText look="largeFigure" tint={gapCell(lap.lapGapMs).tone}>
                {formatGap(lap.lapGapMs)}
              </AppText>
            </Stack>
          ))}
        </Card>
      )}
      <Tiles label="Times" choices={VIEWS} value={view} onChange={setView} />
      <FigureTable headings={['At', 'This', 'Other', 'Gap']} rows={laps.map(rowOf)} />
    </>
  );
}
