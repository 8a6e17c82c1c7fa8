import {
  type EntryReading,
  lastGapMin,
  readEntry,
  type TypedEntry,
  typedEntryOf,
} from '@swim/domain/meets/entryForm';
import type { Problems } from '@swim/domain/records/fields';
import type { Meet, MeetEvent } from '@swim/domain/records/meet';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { askForPermissionOnce } from '@/services/reminders/permission';
import { useAccountDispatch, useAccountState } from '@/store/hooks';
import { newId, saveRecords } from '@/store/ledger/edits';
import { selectMeetEvents } from '@/store/selectors/records';
import { selectSquad } from '@/store/selectors/swimmers';

import { type Attempt, useAttempt } from './useAttempt';

interface Options {
  meet: Meet;
  /** Absent for a new event, which starts out on `day`. */
  saved?: MeetEvent;
  day: string;
  onSaved: (day: string) => void;
  onClose: () => void;
}

interface EntryForm {
  typed: TypedEntry;
  change: (fields: Partial<TypedEntry>) => void;
  unsaved: boolean;
  reading: EntryReading;
  /** Empty until a save was tried, so that half-typed times are not scolded. */
  problems: Problems;
  /** The event that "Save and add another" saved last. */
  added?: MeetEvent;
  save: Attempt<[then: 'close' | 'another']>;
}

const blankEntry = (): Pick<TypedEntry, 'id' | 'heat' | 'lane' | 'start' | 'calling'> => ({
  id: newId(),
  heat: '',
  lane: '',
  start: '',
  calling: undefined,
});

export function useEntryForm({ meet, saved, day, onSaved, onClose }: Options): EntryForm {
  const dispatch = useAccountDispatch();
  const entries = useAccountState(selectMeetEvents);
  const swimmerId = useAccountState((state) => selectSquad(state)[0]?.id ?? '');
  const [initial, setInitial] = useState((): TypedEntry =>
    saved
      ? typedEntryOf(saved, meet)
      : { ...blankEntry(), swimmerId, day, stroke: 'FR', distance: 100 },
  );
  const [typed, setTyped] = useState(initial);
  const [tried, setTried] = useState(false);
  const [added, setAdded] = useState<MeetEvent>();

  const ofMeet = entries.filter(({ meetId }) => meetId === meet.id);
  const model = saved ?? added;
  const gapMin = lastGapMin(model ? [model] : ofMeet.length > 0 ? ofMeet : entries);
  const reading = readEntry(typed, meet, gapMin, saved);

  const save = useAttempt(async (then: 'close' | 'another') => {
    setTried(true);
    const { entry } = reading;
    if (!entry) return;
    await dispatch(saveRecords({ kind: 'event', record: entry }));
    dispatch(askForPermissionOnce());
    onSaved(typed.day);
    if (then === 'close') return onClose();
    const next = { ...typed, ...blankEntry() };
    setInitial(next);
    setTyped(next);
    setTried(false);
    setAdded(entry);
  });
  return {
    typed,
    change: (fields) => setTyped((before) => ({ ...before, ...fields })),
    unsaved: !shallowEqual(typed, initial),
    reading,
    problems: tried ? reading.problems : {},
    added,
    save,
  };
}
