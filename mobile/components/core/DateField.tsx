import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';

import { palette } from '@/theme';

import { AppText } from './AppText';
import { controlStyle } from './controlStyle';
import { Icon } from './Icon';
import { Labelled, type LabelProps } from './Labelled';
import { MonthCalendar } from './MonthCalendar';

interface Props extends LabelProps {
  /** Days are `YYYY-MM-DD`. */
  value: string;
  onChange: (day: string) => void;
  minDate?: string;
  maxDate?: string;
}

export function DateField({ value, onChange, minDate, maxDate, ...label }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const shown = format(parseISO(value), 'EEE d MMM yyyy');
  return (
    <Labelled {...label}>
      <Pressable
        role="button"
        aria-label={`${label.label}: ${shown}`}
        aria-expanded={open}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!open);
        }}
        style={({ pressed }) => [styles.box, pressed && styles.pressed]}
      >
        <AppText look="card">{shown}</AppText>
        <Icon name="calendar" />
      </Pressable>
      {open && (
        <MonthCalendar
          current={value}
          minDate={minDate}
          maxDate={maxDate}
          markedDates={{ [value]: { selected: true } }}
          onDayPress={({ dateString }) => {
            setOpen(false);
            onChange(dateString);
          }}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: {
    ...controlStyle,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  pressed: { backgroundColor: palette.inset },
});
