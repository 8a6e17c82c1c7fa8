import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ComponentProps, ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { measure, palette, radius } from '@/theme';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';
import { Stack } from './Stack';

const THEME = { calendarBackground: palette.card, weekVerticalMargin: 0 };
const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

interface HeaderProps {
  month: { toString: (pattern: string) => string };
  addMonth: (count: number) => void;
}

/** The library's own header is one unnamed slider, with arrows too small for a thumb. */
function MonthHeader({ month, addMonth }: HeaderProps): ReactElement {
  return (
    <Stack gap={6} style={styles.header}>
      <Stack across="spread" style={styles.months}>
        <RoundButton icon="chevron-left" label="Previous month" onPress={() => addMonth(-1)} />
        <AppText look="card" align="center">
          {month.toString('MMMM yyyy')}
        </AppText>
        <RoundButton icon="chevron-right" label="Next month" onPress={() => addMonth(1)} />
      </Stack>
      <Stack aria-hidden across="centre" gap={0}>
        {WEEKDAYS.map((name) => (
          <AppText
            key={name}
            look="label"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.weekday}
          >
            {name}
          </AppText>
        ))}
      </Stack>
    </Stack>
  );
}

type DayProps = ComponentProps<NonNullable<CalendarProps['dayComponent']>>;

/** Fills its cell, so that no touch falls between two days. */
function DayCell({ date, state, marking, onPress }: DayProps): ReactElement | null {
  if (!date) return null;
  const { selected, marked } = marking ?? {};
  const tint = selected ? 'onFeature' : state === 'disabled' ? 'controlBorder' : 'text';
  const name = [
    format(parseISO(date.dateString), 'EEEE d MMMM yyyy'),
    state === 'today' && 'today',
    marked && 'has a meet',
    selected && 'chosen',
  ];
  return (
    <Pressable
      role="button"
      aria-label={name.filter(Boolean).join(', ')}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={({ pressed }) => [
        styles.day,
        state === 'today' && styles.today,
        pressed && styles.pressed,
        selected && styles.chosen,
      ]}
    >
      <AppText look="figure" tint={tint} maxFontSizeMultiplier={1.4}>
        {date.day}
      </AppText>
      {marked && <View style={[styles.dot, { backgroundColor: palette[tint] }]} />}
    </Pressable>
  );
}

/** react-native-calendars in our look. Use a day's `dateString`, which no time zone can shift. */
export function MonthCalendar(props: CalendarProps): ReactElement {
  return (
    <Calendar
      firstDay={1}
      hideExtraDays
      theme={THEME}
      style={styles.calendar}
      customHeader={MonthHeader}
      dayComponent={DayCell}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  calendar: {
    paddingLeft: 2,
    paddingRight: 2,
    paddingBottom: 4,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  header: { paddingTop: 8, paddingBottom: 2 },
  months: { paddingHorizontal: 6 },
  weekday: { flex: 1 },
  day: {
    alignSelf: 'stretch',
    height: measure.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  today: { backgroundColor: palette.inset },
  pressed: { backgroundColor: palette.controlBorder },
  chosen: { backgroundColor: palette.feature },
  dot: { position: 'absolute', bottom: 6, width: 5, height: 5, borderRadius: radius.round },
});
