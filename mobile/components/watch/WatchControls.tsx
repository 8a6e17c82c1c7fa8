import { arm, BOUNCE_MS, type Race, stopOvertime, undoSplit } from '@swim/domain/stopwatch/race';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { readClocks } from '@/lib/device/clocks';
import { buzz } from '@/lib/device/haptics';
import { stepRace } from '@/store/captureFlow';
import { useAccountStore } from '@/store/hooks';
import { measure } from '@/theme';

import { ActionButton } from '../core/ActionButton';
import { Stack } from '../core/Stack';

interface Props {
  race: Race;
  overtime: boolean;
  onLeave: () => void;
}

/** They keep to the bottom of the screen and never cover the zone, so no tap is ever lost to them. */
export function WatchControls({ race, overtime, onLeave }: Props): ReactElement {
  const store = useAccountStore();
  const lastPress = useRef(-Infinity);
  // The offer lapses as soon as the race has other taps.
  const [resetOfferedOn, setResetOfferedOn] = useState<Race['taps']>();

  /** Buttons change under the thumb here, so a bounce must not press the next one. */
  const once = (action: () => void): void => {
    const now = readClocks().touch;
    if (now - lastPress.current < BOUNCE_MS) return;
    lastPress.current = now;
    action();
  };
  const step = (change: (race: Race) => Race) => (): void => {
    if (store.dispatch(stepRace(change))) buzz('undo');
  };
  const undo = (): void => {
    const taps = store.getState().capture.race?.taps;
    if (taps?.length) step(undoSplit)();
    else setResetOfferedOn(taps);
  };

  const buttons: [label: string, action: () => void][] = [];
  if (!race.anchor) buttons.push(['Back to setup', onLeave]);
  else if (overtime) {
    buttons.push(['Discard', onLeave]);
    if (race.taps.length > 0) buttons.push(['Keep splits', step(stopOvertime)]);
  } else if (resetOfferedOn === race.taps) {
    buttons.push(['Keep timing', () => setResetOfferedOn(undefined)]);
    buttons.push(['Reset watch', step(({ setup }) => arm(setup))]);
  } else buttons.push(['Undo last split', undo]);

  return (
    <Stack across="top" style={styles.controls}>
      {buttons.map(([label, action], index) => (
        <ActionButton
          key={label}
          tall
          grow={1}
          look={index > 0 ? 'mainOnDark' : 'outlineOnDark'}
          icon={action === undo ? 'rotate-ccw' : undefined}
          label={label}
          onPress={() => once(action)}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: measure.gutter, paddingBottom: measure.gutter },
});
