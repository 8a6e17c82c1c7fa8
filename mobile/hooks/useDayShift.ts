import { shifted, stillShifted, unswumOn } from '@swim/domain/meets/shift';
import type { MeetEvent } from '@swim/domain/records/meet';
import { useState } from 'react';

import { useAccountStore } from '@/store/hooks';
import { saveRecords } from '@/store/ledger/edits';
import { selectProgrammeOf } from '@/store/selectors/meets';

import { useAttempt } from './useAttempt';

interface Shift {
  day: string;
  minutes: number;
  moved: MeetEvent[];
}

interface DayShift {
  /** Oldest first; `undo` takes back the last. */
  shifts: Shift[];
  move: (day: string, minutes: number) => void;
  undo: () => void;
  problem?: string;
}

export function useDayShift(meetId: string): DayShift {
  const store = useAccountStore();
  const [shifts, setShifts] = useState<Shift[]>([]);
  const save = (entries: MeetEvent[]): Promise<void> =>
    store.dispatch(saveRecords(...entries.map((record) => ({ kind: 'event' as const, record }))));

  const { run, problem } = useAttempt(async (wanted?: { day: string; minutes: number }) => {
    const programme = selectProgrammeOf(store.getState(), meetId);
    const last = shifts.at(-1);
    if (wanted) {
      const moved = shifted(unswumOn(programme, wanted.day), wanted.minutes);
      await save(moved);
      setShifts((earlier) => [...earlier, { ...wanted, moved }]);
    } else if (last) {
      await save(shifted(stillShifted(programme, last.moved), -last.minutes));
      setShifts((earlier) => earlier.slice(0, -1));
    }
  });
  return { shifts, move: (day, minutes) => run({ day, minutes }), undo: () => run(), problem };
}
