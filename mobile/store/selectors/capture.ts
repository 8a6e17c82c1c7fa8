import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { bestOf } from '@swim/domain/bests';
import type { Course, Stroke, SwimEvent } from '@swim/domain/events';
import { type Lap, lapsOf } from '@swim/domain/laps';
import type { Swim } from '@swim/domain/records/swim';
import { splitsOf } from '@swim/domain/stopwatch/race';
import type { Setup } from '@swim/domain/stopwatch/setup';

import type { AccountState } from '../types';
import { selectSwimsOf } from './records';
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

export const selectLastLap = createSelector(
  [(state: AccountState) => state.capture.race],
  (race): Lap | undefined => race && lapsOf(splitsOf(race)).at(-1),
);

const cachedBest = weakMapMemoize(
  (swims: Swim[], stroke: Stroke, distance: number, course: Course, exceptId?: string) =>
    bestOf(swims, { stroke, distance, course }, exceptId),
);

/** A swimmer's personal best in an event, leaving out the swim with the id given, if any. */
export const selectBest = (
  state: AccountState,
  event: SwimEvent & { swimmerId: string; id?: string },
): Swim | undefined =>
  cachedBest(
    selectSwimsOf(state, event.swimmerId),
    event.stroke,
    event.distance,
    event.course,
    event.id,
  );
