import { POOLS, type SwimEvent } from '@swim/domain/events';
import { gapAt, type Lap } from '@swim/domain/laps';
import type { Performance } from '@swim/domain/records/swim';
import { formatGap, formatTime } from '@swim/domain/time/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { palette, type Tint } from '@/theme';

import { AppText } from '../core/AppText';
import { Stack } from '../core/Stack';

interface Props {
  event: SwimEvent;
  lap?: Lap;
  best?: Performance;
}

function figure(label: string, text: string | undefined, tint: Tint = 'onFeature'): ReactElement {
  return (
    <Stack grow={1} gap={0}>
      <AppText
        look="largeFigure"
        tint={tint}
        align="center"
        allowFontScaling={false}
        style={styles.figure}
      >
        {text ?? '–'}
      </AppText>
      <AppText look="label" tint="quietOnFeature" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Stack>
  );
}

export function LastSplit({ event, lap, best }: Props): ReactElement {
  const gap = lap && gapAt(lap, best);
  const wall = lap ? `${lap.distance} ${POOLS[event.course].unit}` : 'Split';
  return (
    <Stack across="top" gap={0} testID="last-split" style={styles.row}>
      {figure(wall, lap && formatTime(lap.cumulativeMs))}
      {figure('Last lap', lap && formatTime(lap.lapMs))}
      {best &&
        (gap === undefined
          ? figure('vs PB', undefined)
          : figure('vs PB', formatGap(gap), gap < 0 ? 'best' : 'onFeature'))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 14, borderTopWidth: 1, borderTopColor: palette.lineOnFeature },
  // Three times of eight figures fit a 320-point screen.
  figure: { letterSpacing: -1.3 },
});
