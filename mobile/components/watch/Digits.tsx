import { type Anchor, reanchor } from '@swim/domain/stopwatch/clock';
import { formatTime } from '@swim/domain/time/format';
import { LONGEST_SWIM_MS } from '@swim/domain/time/limits';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useContentWidth } from '@/hooks/useContentWidth';
import { readClocks } from '@/lib/device/clocks';
import { FIGURE_WIDTH, palette, typeface } from '@/theme';

interface Props {
  /** Absent while the watch is armed. */
  anchor?: Anchor;
  stoppedAt?: number;
  onOvertime: () => void;
}

/** Too quick to read, yet it leaves the thread free for taps. Odd, so that every digit turns. */
const REDRAW_MS = 57;

const elapsedNow = (anchor?: Anchor): number =>
  anchor ? Math.max(0, Math.min(reanchor(anchor, readClocks()).elapsed, LONGEST_SWIM_MS)) : 0;

/** The only part of a running watch that redraws. It shows the time and never keeps it. */
export function Digits({ anchor, stoppedAt, onOvertime }: Props): ReactElement {
  const [elapsed, setElapsed] = useState(() => elapsedNow(anchor));
  const running = anchor !== undefined && stoppedAt === undefined;
  useEffect(() => {
    if (!running) return;
    const timer = setInterval(() => {
      const now = elapsedNow(anchor);
      setElapsed(now);
      if (now === LONGEST_SWIM_MS) onOvertime();
    }, REDRAW_MS);
    return () => clearInterval(timer);
  }, [anchor, running, onOvertime]);

  const text = formatTime(stoppedAt ?? elapsed);
  const width = useContentWidth();
  const fontSize = Math.floor(width / (FIGURE_WIDTH * Math.max(7.4, text.length)));
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      testID="watch-digits"
      style={[styles.digits, { fontSize, lineHeight: Math.round(width / 4) }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontFamily: typeface.figures, color: palette.onFeature, textAlign: 'center' },
});
