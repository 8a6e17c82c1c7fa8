import { type ClockReading, twelveHour } from '@swim/domain/meets/typedClock';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { ActionButton } from '../core/ActionButton';
import { AppText } from '../core/AppText';
import { TextField } from '../core/TextField';

interface Props {
  label: string;
  value: string;
  reading: ClockReading;
  problem?: string;
  /** Offers the other half of the day in one tap, since a keypad of digits has no "pm". */
  switchable?: boolean;
  selectTextOnFocus?: boolean;
  onChange: (text: string) => void;
}

/** A time of day, typed in any spelling and shown as understood. */
export function ClockField({ reading, switchable, onChange, ...field }: Props): ReactElement {
  const { clock, otherwise } = reading;
  return (
    <TextField
      figures
      grow={1}
      autoCorrect={false}
      autoCapitalize="none"
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad'}
      onChangeText={onChange}
      {...field}
    >
      {clock !== undefined && (
        <AppText look="detail">{`Read as ${twelveHour(clock).replace(' ', '\u00a0')}`}</AppText>
      )}
      {switchable && otherwise !== undefined && (
        <ActionButton
          compact
          look="outline"
          label={`Use ${twelveHour(otherwise).slice(-2)}`}
          onPress={() => onChange(twelveHour(otherwise))}
        />
      )}
    </TextField>
  );
}
