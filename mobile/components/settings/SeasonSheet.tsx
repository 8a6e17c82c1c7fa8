import type { SeasonStart } from '@swim/domain/progress/seasons';
import { typedWhole, wholeField } from '@swim/domain/records/fields';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { type ReactElement, useState } from 'react';

import { useAttempt } from '@/hooks/useAttempt';
import { useAccountDispatch, useAccountState } from '@/store/hooks';
import { preferencesChanged } from '@/store/slices/preferences';

import { ActionButton } from '../core/ActionButton';
import { FormSheet } from '../core/FormSheet';
import { TextField } from '../core/TextField';
import { Tiles } from '../core/Tiles';

const LEAP_YEAR = 2024;
const dateOf = (month: number, day = 1): Date => new Date(LEAP_YEAR, month - 1, day);

const MONTHS = Array.from({ length: 12 }, (_, index) => ({
  value: index + 1,
  label: format(dateOf(index + 1), 'MMM'),
}));

export const describeSeasonStart = ({ month, day }: SeasonStart): string =>
  format(dateOf(month, day), 'd MMMM');

export function SeasonSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAccountDispatch();
  const current = useAccountState((state) => state.preferences.seasonStart);
  const [month, setMonth] = useState(current.month);
  const [typedDay, setTypedDay] = useState(String(current.day));
  const save = useAttempt(() => {
    const dayField = wholeField('The day', 1, getDaysInMonth(dateOf(month)));
    const day = dayField.safeParse(typedWhole(typedDay));
    if (!day.success) throw new Error(day.error.issues[0]?.message);
    dispatch(preferencesChanged({ seasonStart: { month, day: day.data } }));
    onClose();
  });
  const unsaved = month !== current.month || typedDay !== String(current.day);
  return (
    <FormSheet title="Season start" unsaved={unsaved} onClose={onClose}>
      <Tiles label="Month" choices={MONTHS} value={month} onChange={setMonth} />
      <TextField
        label="Day"
        figures
        selectTextOnFocus
        inputMode="numeric"
        value={typedDay}
        problem={save.problem}
        onChangeText={setTypedDay}
        onSubmitEditing={save.run}
      />
      <ActionButton label="Save season start" onPress={save.run} />
    </FormSheet>
  );
}
