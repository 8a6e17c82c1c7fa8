import { raceName } from '@swim/domain/events';
import { type Call, callTitle, remindAt } from '@swim/domain/meets/programme';
import {
  daysAfter,
  daysFrom,
  differsFromPhone,
  namedClock,
  zoneCity,
} from '@swim/domain/meets/wallClock';
import type { Meet, MeetEvent } from '@swim/domain/records/meet';
import type { ReactElement } from 'react';

import { useEntryForm } from '@/hooks/useEntryForm';
import { useAccountState } from '@/store/hooks';
import { selectSquad } from '@/store/selectors/swimmers';

import { EventFields } from '../capture/EventFields';
import { ActionButton } from '../core/ActionButton';
import { AppText } from '../core/AppText';
import { DateField } from '../core/DateField';
import { FormSheet } from '../core/FormSheet';
import { Notice } from '../core/Notice';
import { ProblemText } from '../core/ProblemText';
import { Stack } from '../core/Stack';
import { TextField } from '../core/TextField';
import { SwimmerDropdown } from '../swimmers/SwimmerDropdown';
import { ClockField } from './ClockField';
import { DayField, MOST_DAY_TILES } from './DayField';

interface Props {
  meet: Meet;
  /** Absent for a new event, which starts out on `day`. */
  call?: Call;
  day: string;
  now: number;
  onSaved: (day: string) => void;
  onClose: () => void;
}

function reminderNote(entry: MeetEvent, meet: Meet, now: number): string {
  if (Date.parse(entry.callingRoomAt) <= now) return 'The call has passed, so no reminder is set.';
  const at = remindAt({ entry, meet });
  return at > now
    ? `Reminder at ${namedClock(at, meet.timeZone)}`
    : 'Too soon for a reminder: go now.';
}

export function EntrySheet({ meet, call, day, now, onSaved, onClose }: Props): ReactElement {
  const form = useEntryForm({ meet, saved: call?.entry, day, onSaved, onClose });
  const { typed, change, reading, problems, added, save } = form;
  const squad = useAccountState(selectSquad);
  const swimmers = call && !squad.includes(call.swimmer) ? [call.swimmer, ...squad] : squad;
  const dayCount = daysFrom(meet.startDate, meet.endDate) + 1;
  const dayField = {
    label: 'Day',
    value: typed.day,
    problem: problems.day,
    onChange: (chosen: string): void => change({ day: chosen }),
  };
  const whole = (key: 'heat' | 'lane', label: string): ReactElement => (
    <TextField
      label={label}
      grow={1}
      figures
      inputMode="numeric"
      placeholder="Optional"
      value={typed[key]}
      problem={problems[key]}
      onChangeText={(text) => change({ [key]: text })}
    />
  );

  return (
    <FormSheet title={call ? 'Edit event' : 'New event'} unsaved={form.unsaved} onClose={onClose}>
      {call?.result ? (
        <Notice
          title={callTitle(call)}
          body="It has a result, so its swimmer and race stay as they are."
        />
      ) : (
        <>
          <SwimmerDropdown
            swimmers={swimmers}
            value={typed.swimmerId}
            problem={problems.swimmerId && 'Choose a swimmer.'}
            onChange={(swimmerId) => change({ swimmerId })}
          />
          <EventFields
            fixedCourse
            distanceAside={meet.course}
            event={{ stroke: typed.stroke, distance: typed.distance, course: meet.course }}
            onChange={({ stroke, distance }) => change({ stroke, distance })}
          />
          <ProblemText>{problems.distance}</ProblemText>
        </>
      )}
      {dayCount > MOST_DAY_TILES ? (
        <DateField {...dayField} minDate={meet.startDate} maxDate={meet.endDate} />
      ) : (
        (dayCount > 1 || typed.day !== meet.startDate) && (
          <DayField
            {...dayField}
            days={Array.from({ length: dayCount }, (_, index) => daysAfter(meet.startDate, index))}
          />
        )
      )}
      <Stack across="top">
        {whole('heat', 'Heat')}
        {whole('lane', 'Lane')}
      </Stack>
      {differsFromPhone(reading.entry?.startAt ?? typed.day, meet.timeZone) && (
        <Notice
          icon="globe"
          title={`Enter ${zoneCity(meet.timeZone)} time, as on the heat sheet`}
        />
      )}
      <Stack across="top">
        <ClockField
          switchable
          label="Start time"
          value={typed.start}
          reading={reading.start}
          problem={problems.startAt}
          onChange={(start) => change({ start })}
        />
        <ClockField
          selectTextOnFocus={typed.calling === undefined}
          label="Calling time"
          value={reading.callingText}
          reading={reading.calling}
          problem={problems.callingRoomAt}
          onChange={(calling) => change({ calling })}
        />
      </Stack>
      {reading.entry && !call?.result && (
        <AppText look="detail" tint="text">
          {reminderNote(reading.entry, meet, now)}
        </AppText>
      )}
      {added && !reading.entry && (
        <AppText role="status" look="detail" tint="faster">
          {`Saved ${raceName(added)} at ${namedClock(added.startAt, meet.timeZone)}`}
        </AppText>
      )}
      <ProblemText>{save.problem}</ProblemText>
      <ActionButton label="Save event" busy={save.busy} onPress={() => save.run('close')} />
      {!call && (
        <ActionButton
          look="outline"
          label="Save and add another"
          onPress={() => save.run('another')}
        />
      )}
    </FormSheet>
  );
}
