import { POOLS, type SwimEvent } from '@swim/domain/events';
import { gapAt, type Lap } from '@swim/domain/laps';
import type { Performance } from '@swim/domain/records/swim';
import { formatGap, formatTime } from '@swim/domain/time/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useContentWidth } from '@/hooks/useContentWidth';
import { FIGURE_WIDTH, palette } from '@/theme';

import { AppText } from '../core/AppText';
import { Stack } from '../core/Stack';

interface Props {
  event: SwimEvent;
  lap?: Lap;
  best?: Performance;
}

const LARGEST_FIGURE = 28;

export function LastSplit({ event, lap, best }: Props): ReactElement {
  const gap = lap && gapAt(lap, best);
  const figures: { label: string; text?: string; ahead?: boolean }[] = [
    {
      label: lap ? `${lap.distance} ${POOLS[event.course].unit}` : 'Split',
      text: lap && formatTime(lap.cumulativeMs),
    },
    { label: 'Last lap', text: lap && formatTime(lap.lapMs) },
  ];
  if (best) {
    const against = gap === undefined ? {} : { text: formatGap(gap), ahead: gap < 0 };
    figures.push({ label: 'vs PB', ...against });
  }
  const longest = Math.max(...figures.map(({ text = '' }) => text.length));
  const fitting = useContentWidth() / figures.length / ((longest + 0.5) * FIGURE_WIDTH);
  const size = { fontSize: Math.min(LARGEST_FIGURE, Math.floor(fitting)), lineHeight: 34 };
  return (
    <Stack across="top" gap={0} testID="last-split" style={styles.row}>
      {figures.map(({ label, text = '–', ahead }) => (
        <Stack key={label} grow={1} gap={0}>
          <AppText
            look="figure"
            tint={ahead ? 'best' : 'onFeature'}
            align="center"
            allowFontScaling={false}
            style={size}
          >
            {text}
          </AppText>
          <AppText look="label" tint="quietOnFeature" align="center" maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 10, borderTopWidth: 1, borderTopColor: palette.lineOnFeature },
});
