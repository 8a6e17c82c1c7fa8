import { type Course, POOLS } from '@swim/domain/events';
import { type Lap, velocity } from '@swim/domain/laps';
import { formatTime } from '@swim/domain/time/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/theme';

import { AppText } from '../core/AppText';
import { Stack } from '../core/Stack';

interface Props {
  /** At least one. */
  laps: Lap[];
  course: Course;
}

const HEIGHT = 96;

/** Columns rise from this share of the fastest pace: from zero, a distance race would look flat. */
const FLOOR = 0.9;

/** The many laps of a long race side by side, each as wide as it is long. Taller is slower. */
export function LapColumns({ laps, course }: Props): ReactElement {
  const paceOf = (lap: Lap): number => 1 / velocity(lap, course);
  const fastest = laps.reduce((found, lap) => (paceOf(lap) < paceOf(found) ? lap : found));
  const slowest = laps.reduce((found, lap) => (paceOf(lap) > paceOf(found) ? lap : found));
  const floor = paceOf(fastest) * FLOOR;
  const extreme = (label: string, lap: Lap, align?: 'right'): ReactElement => (
    <Stack gap={0} grow={1} accessible>
      <AppText look="label" align={align}>
        {label}
      </AppText>
      <AppText look="figure" align={align}>
        {formatTime(lap.lapMs)}
      </AppText>
      <AppText look="detail" align={align}>
        {`${lap.from}–${lap.distance} ${POOLS[course].unit}`}
      </AppText>
    </Stack>
  );
  return (
    <>
      <View accessible role="img" aria-label={`Pace of ${laps.length} laps`} style={styles.plot}>
        {laps.map((lap) => (
          <View
            key={lap.distance}
            style={[
              styles.column,
              lap === fastest && styles.fastest,
              {
                flex: lap.distance - lap.from,
                height: (HEIGHT * (paceOf(lap) - floor)) / (paceOf(slowest) - floor),
              },
            ]}
          />
        ))}
      </View>
      <Stack across="top">
        {extreme('Fastest', fastest)}
        {extreme('Slowest', slowest, 'right')}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  column: { borderRadius: 2, backgroundColor: palette.quietOnFeature },
  fastest: { backgroundColor: palette.text },
});
