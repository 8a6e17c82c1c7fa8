import { POOLS } from '@swim/domain/events';
import { type Lap, lapsOf, velocity } from '@swim/domain/laps';
import type { Performance } from '@swim/domain/records/swim';
import { splitsOrFinish } from '@swim/domain/review/draft';
import { wallName } from '@swim/domain/strokes/guides';
import { formatTime } from '@swim/domain/time/format';
import type { ReactElement } from 'react';

import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { Stack } from '../core/Stack';
import { LapColumns } from './LapColumns';
import { Meter } from './Meter';

interface Props {
  swim: Performance;
  /** Each lap's time, or its velocity in m/s. */
  show?: 'time' | 'velocity';
}

const MOST_TIME_ROWS = 8;
const LETTER_WIDTH = 8;

const spanOf = (lap: Lap): number => lap.distance - lap.from;

/** A card with a bar for each lap. Bars go by pace, so that laps of unequal length compare. */
export function LapBars({ swim, show = 'time' }: Props): ReactElement {
  const laps = lapsOf(splitsOrFinish(swim)).filter(({ lapMs }) => lapMs > 0);
  const bars = laps.map((lap) => {
    const speed = velocity(lap, swim.course);
    const figure = show === 'time' ? formatTime(lap.lapMs) : `${speed.toFixed(2)} m/s`;
    return { lap, speed, figure, name: wallName(swim, lap.distance) };
  });
  const fastest = Math.max(...bars.map(({ speed }) => speed));
  const slowest = Math.min(...bars.map(({ speed }) => speed));
  const widthOf = (texts: string[]): { minWidth: number } => ({
    minWidth: LETTER_WIDTH * Math.max(...texts.map(({ length }) => length)),
  });
  const nameWidth = widthOf(bars.map(({ name }) => name));
  const figureWidth = widthOf(bars.map(({ figure }) => figure));
  const spans = new Set(laps.map(spanOf));
  const { unit } = POOLS[swim.course];
  return (
    <Card testID="lap-bars">
      <Stack across="spread">
        <AppText look="label">{show === 'time' ? 'Laps' : 'Velocity'}</AppText>
        <AppText look="label" align="right">
          {spans.size === 1 ? `Each ${[...spans].join()} ${unit}` : 'Uneven laps'}
        </AppText>
      </Stack>
      {show === 'time' && laps.length > MOST_TIME_ROWS ? (
        <LapColumns laps={laps} course={swim.course} />
      ) : (
        bars.map(({ lap, speed, figure, name }) => (
          <Stack key={lap.distance} across="centre" accessible>
            <AppText look="detail" maxFontSizeMultiplier={1.2} style={nameWidth}>
              {name}
            </AppText>
            <Stack grow={1}>
              <Meter
                height={12}
                share={show === 'time' ? slowest / speed : speed / fastest}
                tint={speed === fastest ? 'text' : 'quietOnFeature'}
              />
            </Stack>
            <AppText
              look="detail"
              tint="text"
              align="right"
              maxFontSizeMultiplier={1.2}
              style={figureWidth}
            >
              {figure}
            </AppText>
          </Stack>
        ))
      )}
      {show === 'time' && spans.size > 1 && (
        <AppText look="small" tint="quiet">
          Some laps are longer than others, so the bars show pace: shorter is faster.
        </AppText>
      )}
    </Card>
  );
}
