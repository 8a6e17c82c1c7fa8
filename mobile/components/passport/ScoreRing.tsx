import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { palette } from '@/theme';

import { AppText } from '../core/AppText';

interface Props {
  label: string;
  /** 0 to 100. */
  score: number;
}

const SIZE = 60;
const CENTRE = SIZE / 2;
const RING = { cx: CENTRE, cy: CENTRE, r: CENTRE - 2, fill: 'none', strokeWidth: 3 };
const AROUND = 2 * Math.PI * RING.r;

export function ScoreRing({ label, score }: Props): ReactElement {
  return (
    <View accessible role="img" aria-label={`${label}: ${score} of 100`} style={styles.score}>
      <View style={styles.ring}>
        <View style={StyleSheet.absoluteFill}>
          <Svg width={SIZE} height={SIZE}>
            <Circle {...RING} stroke={palette.lineOnFeature} />
            <Circle
              {...RING}
              stroke={palette.onFeature}
              strokeDasharray={[(AROUND * score) / 100, AROUND]}
              transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
            />
          </Svg>
        </View>
        <AppText look="largeFigure" tint="onFeature" maxFontSizeMultiplier={1}>
          {score}
        </AppText>
      </View>
      <AppText look="label" tint="quietOnFeature" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  score: { flex: 1, alignItems: 'center', gap: 6 },
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
