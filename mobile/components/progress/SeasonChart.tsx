import type { SeasonPlot, Spot } from '@swim/domain/progress/chart';
import type { Swim } from '@swim/domain/records/swim';
import { formatTime } from '@swim/domain/time/format';
import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { shortDate } from '@/lib/dates';
import { countOf } from '@/lib/wording';
import { measure, palette, typeface } from '@/theme';

interface Props {
  plot: SeasonPlot<Swim>;
  bestId: string | undefined;
  onOpen: (swim: Swim) => void;
}

type Point = SeasonPlot<Swim>['points'][number];

const HEIGHT = 156;
const INSET = { top: 12, right: 14, bottom: 32 };
const LETTER_WIDTH = 7.2;
const LABEL = { fill: palette.quietOnFeature, fontFamily: typeface.figures, fontSize: 12 };

function summaryOf({ points, count }: SeasonPlot<Swim>): string {
  const ends = points
    .filter((_, index) => index === 0 || index === points.length - 1)
    .map(({ swim }) => `${formatTime(swim.totalMs)} on ${shortDate(swim.swamAt)}`);
  return `Chart of ${countOf(count, 'swim')}: ${ends.join(' to ')}. History lists every swim.`;
}

/** Times by date. A touch opens the nearest point, so that close points need no exact aim. */
export function SeasonChart({ plot, bestId, onOpen }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const [aimedAt, setAimedAt] = useState<Point>();
  const left = LETTER_WIDTH * Math.max(...plot.times.map(({ label }) => label.length)) + 18;
  const across = (x: number): number => left + x * (width - left - INSET.right);
  const down = (y: number): number => INSET.top + (1 - y) * (HEIGHT - INSET.top - INSET.bottom);
  const at = ({ x, y }: Spot): string => `${across(x).toFixed(1)} ${down(y).toFixed(1)}`;

  // A press carries no position on the web, so it is read as the touch begins.
  const aim = ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): false => {
    const reach = ({ x, y }: Spot): number =>
      Math.hypot(across(x) - locationX, down(y) - locationY);
    const near = plot.points.filter((point) => reach(point) <= measure.target);
    setAimedAt(near.sort((a, b) => reach(a) - reach(b))[0]);
    return false;
  };

  const dot = ({ swim, x, y, bestOnTheDay }: Point): ReactElement => {
    const colour = bestOnTheDay ? palette.best : palette.onFeature;
    return (
      <Circle
        key={swim.id}
        testID="chart-point"
        cx={across(x)}
        cy={down(y)}
        r={swim.id === bestId ? 6 : 3.75}
        fill={swim.context === 'meet' ? colour : palette.feature}
        stroke={colour}
        strokeWidth={1.5}
      />
    );
  };
  const dateLabel = ({ at: x, label }: SeasonPlot<Swim>['dates'][number]): ReactElement => {
    const centre = Math.min(across(x), width - (label.length * LETTER_WIDTH) / 2);
    return (
      <Text key={x} {...LABEL} x={centre} y={HEIGHT - 8} textAnchor="middle">
        {label.toUpperCase()}
      </Text>
    );
  };
  const drawing = (pressed: boolean): ReactElement => (
    <Svg width={width} height={HEIGHT}>
      {plot.times.map(({ at: y, label }) => (
        <Text key={y} {...LABEL} x={0} y={down(y) + 4}>
          {label}
        </Text>
      ))}
      {plot.dates.map(dateLabel)}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={plot.specks.map((speck) => `M${at(speck)}h0.1`).join('')}
          stroke={palette.quiet}
          strokeWidth={2.5}
        />
        <Path d={`M${plot.points.map(at).join('L')}`} stroke={palette.onFeature} strokeWidth={2} />
        {pressed && aimedAt && (
          <Circle cx={across(aimedAt.x)} cy={down(aimedAt.y)} r={11} stroke={palette.onFeature} />
        )}
      </G>
      {plot.points.map(dot)}
    </Svg>
  );

  return (
    <View
      onStartShouldSetResponderCapture={aim}
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || width)}
    >
      <Pressable
        role="img"
        aria-label={summaryOf(plot)}
        tabIndex={-1}
        onPress={() => aimedAt && onOpen(aimedAt.swim)}
      >
        {({ pressed }) => <View style={styles.drawing}>{width > 0 && drawing(pressed)}</View>}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { height: HEIGHT, pointerEvents: 'none' } });
