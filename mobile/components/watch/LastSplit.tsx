import { type Course, POOLS } from '@swim/domain/events';
import { gapAt, type Lap } from '@swim/domain/laps';
import type { Performance } from '@swim/domain/records/swim';
import { formatGap, formatTime } from '@swim/domain/time/format';
import { createSelector } from '@reduxjs/toolkit';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useContentWidth } from '@/hooks/useContentWidth';
import { useAccountStore } from '@/store/hooks';
import { selectLastLap } from '@/store/selectors/capture';
import { FIGURE_WIDTH, palette } from '@/theme';

import { Stack } from '../core/Stack';
import { LiveText, type Reading } from './LiveText';

interface Props {
  course: Course;
  best?: Performance;
}

interface Column {
  figure: Reading;
  label: Reading;
}

const LARGEST_FIGURE = 28;

function columnsFor(lap: Lap | undefined, { course, best }: Props, width: number): Column[] {
  const gap = lap && gapAt(lap, best);
  const figures: { label: string; text?: string; ahead?: boolean }[] = [
    {
      label: lap ? `${lap.distance} ${POOLS[course].unit}` : 'Split',
      text: lap && formatTime(lap.cumulativeMs),
    },
    { label: 'Last lap', text: lap && formatTime(lap.lapMs) },
  ];
  if (best) {
    const against = gap === undefined ? {} : { text: formatGap(gap), ahead: gap < 0 };
    figures.push({ label: 'vs PB', ...against });
  }
  const longest = Math.max(...figures.map(({ text = '' }) => text.length));
  const fitting = width / figures.length / ((longest + 0.5) * FIGURE_WIDTH);
  const fontSize = Math.min(LARGEST_FIGURE, Math.floor(fitting));
  return figures.map(({ label, text = '–', ahead }) => ({
    figure: { text, fontSize, color: palette[ahead ? 'best' : 'onFeature'] },
    label: { text: label },
  }));
}

/** Shows a split in the frame of its tap. */
export const LastSplit = memo(function LastSplit({ course, best }: Props): ReactElement {
  const store = useAccountStore();
  const width = useContentWidth();
  const selectColumns = useMemo(
    () => createSelector([selectLastLap], (lap) => columnsFor(lap, { course, best }, width)),
    [course, best, width],
  );
  const columns = (): Column[] => selectColumns(store.getState());
  return (
    <Stack across="top" gap={0} testID="last-split" style={styles.row}>
      {columns().map((first, place) => (
        <Stack key={place} grow={1} gap={0}>
          <LiveText
            read={() => (columns()[place] ?? first).figure}
            subscribe={store.subscribe}
            look="figure"
            align="center"
            allowFontScaling={false}
            style={styles.figure}
          />
          <LiveText
            read={() => (columns()[place] ?? first).label}
            subscribe={store.subscribe}
            look="label"
            tint="quietOnFeature"
            align="center"
            maxFontSizeMultiplier={1.2}
          />
        </Stack>
      ))}
    </Stack>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: 10, borderTopWidth: 1, borderTopColor: palette.lineOnFeature },
  figure: { lineHeight: 34 },
});
