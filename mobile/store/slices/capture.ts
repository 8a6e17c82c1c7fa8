import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_COURSE, POOLS } from '@swim/domain/events';
import type { Draft } from '@swim/domain/review/draft';
import type { Race } from '@swim/domain/stopwatch/race';
import { type Setup, switchEvent } from '@swim/domain/stopwatch/setup';

import { preferencesChanged } from './preferences';

interface Capture {
  /** The last choices. Its swimmer may be gone, or not chosen yet: read it by `selectSetup`. */
  setup: Setup;
  /** From arming until its swim is saved or discarded, so that Review can resume it. */
  race?: Race;
  draft?: Draft;
}

const initialState: Capture = {
  setup: {
    swimmerId: '',
    stroke: 'FR',
    distance: 100,
    course: 'SCM',
    tapAt: 'length',
    context: 'training',
  },
};

export const captureSlice = createSlice({
  name: 'capture',
  initialState,
  reducers: {
    /** Any change but where to tap unlinks the meet event, unless it names one. */
    setupChanged(capture, { payload }: PayloadAction<Partial<Setup>>) {
      const meetEventId = payload.tapAt && capture.setup.meetEventId;
      capture.setup = { ...capture.setup, meetEventId, ...payload };
    },
    raceChanged(capture, { payload }: PayloadAction<Race>) {
      capture.race = payload;
    },
    draftChanged(capture, { payload }: PayloadAction<Draft | undefined>) {
      capture.draft = payload;
    },
    captureEnded: ({ setup }) => ({ setup }),
  },
  extraReducers: (builder) =>
    builder.addCase(preferencesChanged, ({ setup }, { payload: { units } }) => {
      if (!units || units === POOLS[setup.course].unit) return;
      const event = switchEvent(setup, { course: DEFAULT_COURSE[units] });
      Object.assign(setup, event, { meetEventId: undefined });
    }),
});

export const { setupChanged, raceChanged, draftChanged, captureEnded } = captureSlice.actions;
