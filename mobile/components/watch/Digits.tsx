import { timeOnWatch } from '@swim/domain/stopwatch/race';
import { formatTime } from '@swim/domain/time/format';
import { LONGEST_SWIM_MS } from '@swim/domain/time/limits';
import { memo, type ReactElement, useCallback } from 'react';
import { View } from 'react-native';

import { useContentWidth } from '@/hooks/useContentWidth';
import { readClocks } from '@/lib/device/clocks';
import { useAccountStore } from '@/store/hooks';
import { FIGURE_WIDTH, layoutIsland } from '@/theme';

import { LiveText, type Reading } from './LiveText';

interface Props {
  running: boolean;
  onOvertime: () => void;
}

/** Too quick to read, yet it leaves the thread free for taps. Odd, so that every digit turns. */
const REDRAW_MS = 57;

/** The only part of a running watch that redraws between taps. It shows the time and never keeps it. */
export const Digits = memo(function Digits({ running, onOvertime }: Props): ReactElement {
  const store = useAccountStore();
  const width = useContentWidth();
  const elapsed = useCallback((): number => {
    const { race } = store.getState().capture;
    return race ? timeOnWatch(race, readClocks()) : 0;
  }, [store]);

  const read = (): Reading => {
    const text = formatTime(elapsed());
    return { text, fontSize: Math.floor(width / (FIGURE_WIDTH * Math.max(7.4, text.length))) };
  };
  const subscribe = useCallback(
    (redraw: () => void) => {
      if (!running) return () => undefined;
      const timer = setInterval(() => {
        redraw();
        if (elapsed() === LONGEST_SWIM_MS) onOvertime();
      }, REDRAW_MS);
      return () => clearInterval(timer);
    },
    [running, elapsed, onOvertime],
  );

  const height = Math.round(width / 4);
  return (
    <View style={{ height }}>
      <LiveText
        read={read}
        subscribe={subscribe}
        look="figure"
        tint="onFeature"
        align="center"
        allowFontScaling={false}
        numberOfLines={1}
        testID="watch-digits"
        style={[layoutIsland, { lineHeight: height }]}
      />
    </View>
  );
});
