import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { palette, radius, typeface } from '@/theme';

import { Icon } from './Icon';

const THEME: CalendarProps['theme'] = {
  calendarBackground: palette.card,
  monthTextColor: palette.text,
  textMonthFontFamily: typeface.medium,
  textMonthFontSize: 17,
  textSectionTitleColor: palette.quiet,
  textDayHeaderFontFamily: typeface.figures,
  textDayHeaderFontSize: 12,
  dayTextColor: palette.text,
  textDayFontFamily: typeface.figures,
  textDisabledColor: palette.controlBorder,
  todayTextColor: palette.text,
  todayBackgroundColor: palette.inset,
  selectedDayBackgroundColor: palette.feature,
  selectedDayTextColor: palette.onFeature,
};

/** react-native-calendars in our look. Use a day's `dateString`, which no time zone can shift. */
export function MonthCalendar(props: CalendarProps): ReactElement {
  return (
    <Calendar
      firstDay={1}
      hideExtraDays
      theme={THEME}
      style={styles.calendar}
      renderArrow={(side: 'left' | 'right') => <Icon name={`chevron-${side}`} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  calendar: {
    paddingBottom: 6,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
