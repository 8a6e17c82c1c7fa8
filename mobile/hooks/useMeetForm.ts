import { type Course, DEFAULT_COURSE } from '@swim/domain/events';
import { type Amendment, amendMeet } from '@swim/domain/meets/amendMeet';
import { type Problems, problemsOf, typedWhole } from '@swim/domain/records/fields';
import { type Meet, meetSchema } from '@swim/domain/records/meet';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { phoneZone } from '@/lib/device/timeZone';
import { useAccountDispatch, useAccountState } from '@/store/hooks';
import { newId, saveRecords } from '@/store/ledger/edits';
import { selectProgrammeOf } from '@/store/selectors/meets';
import { selectSwimsReady } from '@/store/selectors/records';

import { type Attempt, useAttempt } from './useAttempt';

interface TypedMeet extends Pick<Meet, 'id' | 'name' | 'startDate' | 'endDate' | 'timeZone'> {
  venue: string;
  course: Course;
  lead: string;
}

interface MeetForm {
  typed: TypedMeet;
  change: (fields: Partial<TypedMeet>) => void;
  unsaved: boolean;
  problems: Problems;
  blocked: boolean;
  /** What saving would do to the meet's events. */
  amendment?: Amendment;
  save: Attempt<[]>;
}

/** Edits `meet`, or makes a new one on `day`. */
export function useMeetForm(
  meet: Meet | undefined,
  day: string,
  onSaved: (meetId: string) => void,
): MeetForm {
  const dispatch = useAccountDispatch();
  const { units, reminderLeadMin } = useAccountState((state) => state.preferences);
  const [initial] = useState((): TypedMeet => ({
    id: meet?.id ?? newId(),
    name: meet?.name ?? '',
    venue: meet?.venue ?? '',
    startDate: meet?.startDate ?? day,
    endDate: meet?.endDate ?? day,
    course: meet?.course ?? DEFAULT_COURSE[units],
    timeZone: meet?.timeZone ?? phoneZone(),
    lead: String(meet?.reminderLeadMin ?? reminderLeadMin),
  }));
  const [typed, setTyped] = useState(initial);
  const [tried, setTried] = useState(false);
  const programme = useAccountState((state) => selectProgrammeOf(state, typed.id));
  const swimsReady = useAccountState(selectSwimsReady);

  const parsed = meetSchema.safeParse({
    ...meet,
    ...typed,
    reminderLeadMin: typedWhole(typed.lead) ?? NaN,
    updatedAt: new Date(0).toISOString(),
  });
  const amendment = meet && parsed.data && amendMeet(meet, parsed.data, programme);
  const problems = { ...(tried && problemsOf(parsed.error)), ...amendment?.problems };
  const blocked = Object.keys(problems).length > 0;

  const save = useAttempt(async () => {
    setTried(true);
    if (!parsed.success || blocked) return;
    if (meet && meet.course !== typed.course && !swimsReady) {
      throw new Error('The course can change once this phone has read its swims.');
    }
    const { entries = [], results = [] } = amendment ?? {};
    await dispatch(
      saveRecords(
        { kind: 'meet', record: parsed.data },
        ...entries.map((record) => ({ kind: 'event' as const, record })),
        ...results.map((record) => ({ kind: 'swim' as const, record })),
      ),
    );
    onSaved(typed.id);
  });
  const change = (fields: Partial<TypedMeet>): void =>
    setTyped((before) => ({ ...before, ...fields }));
  return {
    typed,
    change,
    unsaved: !shallowEqual(typed, initial),
    problems,
    amendment,
    save,
    blocked,
  };
}
