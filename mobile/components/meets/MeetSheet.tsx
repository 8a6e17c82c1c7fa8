import { COURSES, POOLS } from '@swim/domain/events';
import { daysAfter, daysFrom, zoneCity } from '@swim/domain/meets/wallClock';
import type { Meet } from '@swim/domain/records/meet';
import { type ReactElement, useState } from 'react';

import { useMeetForm } from '@/hooks/useMeetForm';
import { countOf } from '@/lib/wording';
import { useAccountDispatch } from '@/store/hooks';
import { deleteRecord } from '@/store/ledger/edits';

import { ActionButton } from '../core/ActionButton';
import { ConfirmDialog } from '../core/ConfirmDialog';
import { DateField } from '../core/DateField';
import { FormSheet } from '../core/FormSheet';
import { Notice } from '../core/Notice';
import { ProblemText } from '../core/ProblemText';
import { TextField } from '../core/TextField';
import { Tiles } from '../core/Tiles';
import { ZoneField } from './ZoneField';

interface Props {
  /** Absent for a new meet, which starts out on `day`. */
  meet?: Meet;
  day: string;
  onSaved: (meetId: string) => void;
  onClose: () => void;
}

const COURSE_CHOICES = COURSES.map((value) => ({ value, label: value }));

export function MeetSheet({ meet, day, onSaved, onClose }: Props): ReactElement {
  const dispatch = useAccountDispatch();
  const { typed, change, unsaved, problems, blocked, amendment, save } = useMeetForm(
    meet,
    day,
    onSaved,
  );
  const [deleting, setDeleting] = useState(false);

  const changeFirstDay = (startDate: string): void => {
    const carried = daysAfter(typed.endDate, daysFrom(typed.startDate, startDate));
    change({ startDate, endDate: !meet || startDate > typed.endDate ? carried : typed.endDate });
  };
  const { entries = [], results = [], days = 0 } = amendment ?? {};
  const events = countOf(entries.length, 'event');
  const effects = [
    entries.length > 0 &&
      days !== 0 &&
      `Moves ${events} ${countOf(Math.abs(days), 'day')} ${days < 0 ? 'earlier' : 'later'}.`,
    entries.length > 0 &&
      meet?.timeZone !== typed.timeZone &&
      `Keeps the clock times of ${events}, now in ${zoneCity(typed.timeZone)} time.`,
    results.length > 0 && `Refiles ${countOf(results.length, 'result')} as ${typed.course}.`,
  ].filter(Boolean);

  return (
    <FormSheet title={meet ? 'Edit meet' : 'New meet'} unsaved={unsaved} onClose={onClose}>
      <TextField
        label="Meet name"
        autoCapitalize="words"
        value={typed.name}
        problem={problems.name}
        onChangeText={(name) => change({ name })}
      />
      <TextField
        label="Venue"
        placeholder="Optional"
        autoCapitalize="words"
        value={typed.venue}
        problem={problems.venue}
        onChangeText={(venue) => change({ venue })}
      />
      <DateField
        label="First day"
        value={typed.startDate}
        problem={problems.startDate}
        onChange={changeFirstDay}
      />
      <DateField
        label="Last day"
        value={typed.endDate}
        minDate={typed.startDate}
        problem={problems.endDate}
        onChange={(endDate) => change({ endDate })}
      />
      <Tiles
        label="Course"
        aside={POOLS[typed.course].name}
        choices={COURSE_CHOICES}
        value={typed.course}
        problem={problems.course}
        onChange={(course) => change({ course })}
      />
      <TextField
        label="Reminder lead"
        aside="Minutes"
        figures
        inputMode="numeric"
        value={typed.lead}
        problem={problems.reminderLeadMin}
        onChangeText={(lead) => change({ lead })}
      />
      <ZoneField
        value={typed.timeZone}
        problem={problems.timeZone}
        onChange={(timeZone) => change({ timeZone })}
      />
      {effects.length > 0 && !blocked && (
        <Notice title="Saving also does this" body={effects.join(' ')} />
      )}
      <ProblemText>{blocked ? 'Fix what is marked above, then save.' : save.problem}</ProblemText>
      <ActionButton label="Save meet" busy={save.busy} onPress={save.run} />
      {meet && <ActionButton look="danger" label="Delete meet" onPress={() => setDeleting(true)} />}
      {meet && deleting && (
        <ConfirmDialog
          title={`Delete ${meet.name}?`}
          body="Its events and their reminders go. The swims stay in Progress."
          confirmLabel="Delete"
          onConfirm={() => dispatch(deleteRecord('meet', meet.id))}
          onCancel={() => setDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
