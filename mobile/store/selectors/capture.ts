import { createSelector } from '@reduxjs/toolkit';
import type { Setup } from '@swim/domain/stopwatch/setup';

import type { AccountState } from '../types';
import { selectSquad } from './swimmers';

/** The setup with a swimmer who can be timed, or undefined when there is none. */
export const selectSetup = createSelector(
  [(state: AccountState) => state.capture.setup, selectSquad],
  (setup, squad): Setup | undefined => {
    if (squad.some(({ id }) => id === setup.swimmerId)) return setup;
    return squad[0] && { ...setup, swimmerId: squad[0].id, meetEventId: undefined };
  },
);

/** The watch or Review is on screen, and nothing may take its place. */
export const selectCaptureUnderWay = ({ capture }: AccountState): boolean =>
  capture.race !== undefined || capture.draft !== undefined;
