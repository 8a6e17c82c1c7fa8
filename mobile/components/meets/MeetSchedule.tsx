import { dayOf, stageOf } from '@swim/domain/meets/programme';
import { unswumOn } from '@swim/domain/meets/shift';
import { isMeetDay, meetDates } from '@swim/domain/meets/entryForm';
import { dayName, differsFromPhone, wallTime, zoneCity } from '@swim/domain/meets/wallClock';
import type { Meet } from '@swim/domain/records/meet';
import { type ReactElement, useState } from 'react';

import { useBack } from '@/hooks/useBack';
import { useMinute } from '@/hooks/useMinute';
import { useAccountState } from '@/store/hooks';
import { selectProgrammeOf } from '@/store/selectors/meets';
import { isOwnedBy, selectSwimsReady } from '@/store/selectors/records';
import { selectSquad } from '@/store/selectors/swimmers';

import { InfoRow } from '../core/InfoRow';
import { Labelled } from '../core/Labelled';
import { Page } from '../core/Page';
import { RowCard } from '../core/RowCard';
import { Stack } from '../core/Stack';
import { DayField } from './DayField';
import { EntryActions } from './EntryActions';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { LiveCard } from './LiveCard';
import { MeetSheet } from './MeetSheet';
import { NoEntries } from './NoEntries';
import { OpenPageNote } from './OpenPageNote';
import { ReminderNotices } from './ReminderNotices';
import { ShiftControl } from './ShiftControl';

type Sheet = { show: 'meet' | 'newEntry' } | { show: 'entry' | 'editEntry'; entryId: string };

/** One meet, a day at a time. */
export function MeetSchedule({ meet }: { meet: Meet }): ReactElement {
  const back = useBack();
  const now = useMinute();
  const programme = useAccountState((state) => selectProgrammeOf(state, meet.id));
  const own = useAccountState((state) => isOwnedBy(meet, state.account.id));
  const hasSquad = useAccountState((state) => selectSquad(state).length > 0);
  const swimsReady = useAccountState(selectSwimsReady);
  const [sheet, setSheet] = useState<Sheet>();
  const [chosenDay, setChosenDay] = useState<string>();

  const today = wallTime(now, meet.timeZone).day;
  const days = [...new Set(programme.map(dayOf))].sort();
  const day =
    days.find((each) => each === chosenDay) ??
    days.find((each) => each >= today) ??
    days[0] ??
    (isMeetDay(today, meet) ? today : meet.startDate);
  const calls = programme.filter((call) => dayOf(call) === day);
  const current = day >= today || calls.some((call) => stageOf(call, now) !== 'over');
  const foreign = differsFromPhone(calls[0]?.entry.startAt ?? day, meet.timeZone);
  const opened = programme.find(
    ({ entry }) => sheet && 'entryId' in sheet && entry.id === sheet.entryId,
  );
  const close = (): void => setSheet(undefined);
  const addEvent = {
    label: 'Add event',
    icon: 'plus',
    onPress: () => setSheet({ show: 'newEntry' }),
  } as const;

  return (
    <Page
      label={`${meetDates(meet)} · ${meet.course}`}
      title={meet.name}
      leave={back}
      action={own && hasSquad && calls.length > 0 ? addEvent : undefined}
    >
      <ReminderNotices now={now} />
      <LiveCard programme={programme} now={now} />
      {days.length > 1 && (
        <DayField label="Schedule for" days={days} value={day} onChange={setChosenDay} />
      )}
      {own && current && swimsReady && (
        <ShiftControl meetId={meet.id} day={day} movable={unswumOn(calls, day).length > 0} />
      )}
      {calls.length > 0 ? (
        <Labelled
          label={dayName(day, 'EEEE d MMM')}
          aside={foreign ? `${zoneCity(meet.timeZone)} time` : undefined}
        >
          <Stack>
            {calls.map((call) => (
              <EntryRow
                key={call.entry.id}
                call={call}
                now={now}
                onPress={() => setSheet({ show: 'entry', entryId: call.entry.id })}
              />
            ))}
          </Stack>
        </Labelled>
      ) : (
        own && <NoEntries leadMin={meet.reminderLeadMin} add={hasSquad ? addEvent : undefined} />
      )}
      <RowCard>
        <InfoRow
          title={own ? 'Edit meet' : 'Shared with you'}
          details={[meet.venue, `Reminders ${meet.reminderLeadMin} min before the call`]}
          onPress={own ? () => setSheet({ show: 'meet' }) : undefined}
        />
      </RowCard>
      {calls.length > 0 && current && <OpenPageNote />}
      {sheet?.show === 'meet' && (
        <MeetSheet meet={meet} day={day} onSaved={close} onClose={close} />
      )}
      {sheet?.show === 'entry' && opened && (
        <EntryActions
          call={opened}
          onEdit={() => setSheet({ ...sheet, show: 'editEntry' })}
          onClose={close}
        />
      )}
      {(sheet?.show === 'newEntry' || (sheet?.show === 'editEntry' && opened)) && (
        <EntrySheet
          meet={meet}
          call={opened}
          day={day}
          now={now}
          onSaved={setChosenDay}
          onClose={close}
        />
      )}
    </Page>
  );
}
