import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { palette, radius } from '@/theme';

const LINES = 9;

/** In a box of 100 by 100, each line a little out of step with the one above. */
const WAVES = Array.from({ length: LINES }, (_, line) => {
  const start = `M${-((line * 17) % 48)} ${((line + 0.6) * 100) / LINES}`;
  return `${start}q12 -2.6 24 0${'t24 0'.repeat(6)}`;
}).join('');

/** Faint waves that fill a dark card. Make it the card's first child. */
export function WaterLines(): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.water]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Path
          d={WAVES}
          fill="none"
          stroke={palette.lineOnFeature}
          strokeOpacity={0.45}
          strokeWidth={0.3}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  water: { overflow: 'hidden', borderRadius: radius.feature, pointerEvents: 'none' },
});
