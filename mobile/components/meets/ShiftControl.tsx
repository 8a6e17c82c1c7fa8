import { dayName } from '@swim/domain/meets/wallClock';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useDayShift } from '@/hooks/useDayShift';
import { countOf } from '@/lib/wording';
import { measure, palette, radius } from '@/theme';

import { ActionButton } from '../core/ActionButton';
import { AppText } from '../core/AppText';
import { Labelled } from '../core/Labelled';
import { Stack } from '../core/Stack';

interface Props {
  meetId: string;
  day: string;
  /** The day still has events to move. Without any, only Undo is left. */
  movable: boolean;
}

const STEPS_MIN = [-5, 5, 15];

const signed = (minutes: number): string => `${minutes < 0 ? '−' : '+'}${Math.abs(minutes)} min`;

const inWords = (minutes: number): string =>
  `${Math.abs(minutes)} min ${minutes < 0 ? 'earlier' : 'later'}`;

export function ShiftControl({ meetId, day, movable }: Props): ReactElement | null {
  const { shifts, move, undo, problem } = useDayShift(meetId);
  const last = shifts.at(-1);
  const total = shifts
    .filter((shift) => shift.day === last?.day)
    .reduce((sum, { minutes }) => sum + minutes, 0);
  if (!movable && !last) return null;
  return (
    <Labelled label="Running early or late?" problem={problem}>
      <Stack across="centre" gap={8}>
        {STEPS_MIN.map((minutes) => (
          <Pressable
            key={minutes}
            role="button"
            aria-label={signed(minutes)}
            accessibilityHint={`Moves the day’s unswum events ${inWords(minutes)}`}
            disabled={!movable}
            onPress={() => move(day, minutes)}
            style={({ pressed }) => [
              styles.step,
              pressed && styles.pressed,
              !movable && styles.disabled,
            ]}
          >
            <AppText look="figure" align="center" maxFontSizeMultiplier={1.3}>
              {signed(minutes)}
            </AppText>
          </Pressable>
        ))}
      </Stack>
      {last && (
        <Stack across="spread">
          <AppText role="status" look="small" tint="quiet">
            {total === 0
              ? 'The events are back at their first times.'
              : `${countOf(last.moved.length, 'event')} ${last.day === day ? '' : `on ${dayName(last.day)} `}moved ${inWords(total)}.`}
          </AppText>
          <ActionButton
            compact
            look="outline"
            icon="rotate-ccw"
            label="Undo"
            name="Undo move"
            onPress={undo}
          />
        </Stack>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  step: {
    flex: 1,
    minHeight: measure.target,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.controlBorder,
    borderRadius: radius.tile,
    backgroundColor: palette.card,
  },
  disabled: { opacity: 0.4 },
  pressed: { backgroundColor: palette.inset },
});
