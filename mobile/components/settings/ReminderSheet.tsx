import { typedWhole } from '@swim/domain/records/fields';
import { reminderLeadField } from '@swim/domain/records/meet';
import { type ReactElement, useState } from 'react';

import { useAttempt } from '@/hooks/useAttempt';
import { useAccountDispatch, useAccountState } from '@/store/hooks';
import { preferencesChanged } from '@/store/slices/preferences';

import { ActionButton } from '../core/ActionButton';
import { AppText } from '../core/AppText';
import { FormSheet } from '../core/FormSheet';
import { TextField } from '../core/TextField';

export function ReminderSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAccountDispatch();
  const current = useAccountState((state) => String(state.preferences.reminderLeadMin));
  const [typed, setTyped] = useState(current);
  const save = useAttempt(() => {
    const lead = reminderLeadField.safeParse(typedWhole(typed));
    if (!lead.success) throw new Error(lead.error.issues[0]?.message);
    dispatch(preferencesChanged({ reminderLeadMin: lead.data }));
    onClose();
  });
  return (
    <FormSheet title="Reminder default" unsaved={typed !== current} onClose={onClose}>
      <TextField
        label="Minutes before the calling room"
        figures
        selectTextOnFocus
        inputMode="numeric"
        value={typed}
        problem={save.problem}
        onChangeText={setTyped}
        onSubmitEditing={save.run}
      />
      <AppText tint="quiet">New meets start with this. Each meet can have its own.</AppText>
      <ActionButton label="Save default" onPress={save.run} />
    </FormSheet>
  );
}
