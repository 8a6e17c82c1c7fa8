import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SEASON_START, type SeasonStart } from '@swim/domain/progress/seasons';
import { DEFAULT_REMINDER_LEAD_MIN } from '@swim/domain/records/meet';
import type { PaceUnit } from '@swim/domain/strokes/types';

interface Preferences {
  /** Sets the default course and how pace is shown. Times are never converted. */
  units: PaceUnit;
  /** For new meets. */
  reminderLeadMin: number;
  seasonStart: SeasonStart;
}

const initialState: Preferences = {
  units: 'm',
  reminderLeadMin: DEFAULT_REMINDER_LEAD_MIN,
  seasonStart: DEFAULT_SEASON_START,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (before, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...before,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
