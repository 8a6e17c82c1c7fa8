import { STROKE_NAMES, type SwimEvent } from '@swim/domain/events';
import { allWalls } from '@swim/domain/stopwatch/setup';
import { STROKE_GUIDES } from '@swim/domain/strokes/guides';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius } from '@/theme';

import { AppText } from '../core/AppText';
import { Stack } from '../core/Stack';

interface Props {
  event: SwimEvent;
  reached: number;
}

/** Memoised, so that a tap in a 1500 redraws one bar and not sixty. */
const Bar = memo(function Bar({ swum }: { swum: boolean }): ReactElement {
  return <View style={swum ? styles.swum : styles.toCome} />;
});

/** A bar for each length, lit once it is swum, over the legs of a medley. */
export const WallTrack = memo(function WallTrack({ event, reached }: Props): ReactElement {
  const walls = allWalls(event);
  const legs = STROKE_GUIDES[event.stroke].legs(event);
  return (
    <Stack gap={6}>
      <Stack across="centre" gap={walls.length > 16 ? 1 : 4}>
        {walls.map((wall) => (
          <Bar key={wall} swum={wall <= reached} />
        ))}
      </Stack>
      {legs.length > 1 && (
        <Stack across="centre" gap={4}>
          {legs.map(({ stroke, from, to }) => (
            <AppText
              key={stroke}
              look="label"
              maxFontSizeMultiplier={1.1}
              tint={reached >= from && reached < to ? 'onFeature' : 'quietOnFeature'}
              style={styles.leg}
            >
              {STROKE_NAMES[stroke].short}
            </AppText>
          ))}
        </Stack>
      )}
    </Stack>
  );
});

const bar = { flex: 1, height: 8, borderRadius: radius.round };
const styles = StyleSheet.create({
  swum: { ...bar, backgroundColor: palette.onFeature },
  toCome: { ...bar, backgroundColor: palette.lineOnFeature },
  leg: { flex: 1 },
});
