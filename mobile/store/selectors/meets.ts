import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { type Call, compareCalls } from '@swim/domain/meets/programme';
import type { Meet } from '@swim/domain/records/meet';
import type { Swim } from '@swim/domain/records/swim';
import { resultOf } from '@swim/domain/results';

import type { AccountState } from '../types';
import { selectMeetEvents, selectMeets, selectRecord, selectSwimsOf } from './records';
import { selectSquad } from './swimmers';

const swimsByEntry = weakMapMemoize((swims: Swim[]): Map<string, Swim[]> => {
  const linked = new Map<string, Swim[]>();
  for (const swim of swims) {
    const id = swim.meetEventId;
    if (id) linked.set(id, [...(linked.get(id) ?? []), swim]);
  }
  return linked;
});

function programmeIn(state: AccountState): Call[] {
  return selectMeetEvents(state)
    .flatMap((entry): Call[] => {
      const meet = selectRecord(state, 'meet', entry.meetId);
      const swimmer = selectRecord(state, 'swimmer', entry.swimmerId);
      if (!meet || !swimmer) return [];
      const linked = swimsByEntry(selectSwimsOf(state, swimmer.id)).get(entry.id) ?? [];
      return [{ entry, meet, swimmer, result: resultOf(linked, entry.id) }];
    })
    .sort(compareCalls);
}

const programmes = new WeakMap<object, Call[]>();

/** Every event of every meet, shared ones too, in calling order. Cached until a record changes. */
export function selectProgramme(state: AccountState): Call[] {
  const programme = programmes.get(state.ledger) ?? programmeIn(state);
  programmes.set(state.ledger, programme);
  return programme;
}

export const selectProgrammeOf = createSelector(
  [selectProgramme, (_: AccountState, meetId: string) => meetId],
  (programme, meetId): Call[] => programme.filter(({ meet }) => meet.id === meetId),
);

/** The events that this account can time. */
export const selectSquadProgramme = createSelector(
  [selectProgramme, selectSquad],
  (programme, squad): Call[] => {
    const timeable = new Set(squad);
    return programme.filter(({ swimmer }) => timeable.has(swimmer));
  },
);

export const selectMeetsByDate = createSelector(selectMeets, (meets): Meet[] =>
  [...meets].sort((a, b) => Date.parse(a.startDate) - Date.parse(b.startDate)),
);
