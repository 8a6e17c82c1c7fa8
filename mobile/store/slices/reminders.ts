import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Permission } from '@/lib/device/notifications.types';

export interface ReminderHealth {
  /** Absent until the phone has said. */
  permission?: Permission;
  /** Why the phone does not hold the planned reminders. */
  failure?: string;
}

interface Reminders extends ReminderHealth {
  /** The events that the in-app alert announces, by id. */
  alerts: string[];
  /** The system's prompt was shown since launch. */
  asked: boolean;
  /** Raised to have the service look at the phone again. */
  checks: number;
}

const initialState: Reminders = { alerts: [], asked: false, checks: 0 };

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    remindersChecked(reminders, { payload }: PayloadAction<ReminderHealth>) {
      reminders.permission = payload.permission ?? reminders.permission;
      reminders.failure = payload.failure;
    },
    permissionAsked(reminders) {
      reminders.asked = true;
    },
    checkWanted(reminders) {
      reminders.checks += 1;
    },
    alertRaised({ alerts }, { payload }: PayloadAction<string>) {
      if (!alerts.includes(payload)) alerts.push(payload);
    },
    alertDismissed(reminders, { payload }: PayloadAction<string>) {
      reminders.alerts = reminders.alerts.filter((id) => id !== payload);
    },
  },
});

export const { remindersChecked, permissionAsked, checkWanted, alertRaised, alertDismissed } =
  remindersSlice.actions;
