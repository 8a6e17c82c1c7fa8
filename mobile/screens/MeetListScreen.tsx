import { isMeetDay } from '@swim/domain/meets/entryForm';
import { dayName, wallTime } from '@swim/domain/meets/wallClock';
import type { Meet } from '@swim/domain/records/meet';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/core/ActionButton';
import { AppText } from '@/components/core/AppText';
import { EmptyState } from '@/components/core/EmptyState';
import { Labelled } from '@/components/core/Labelled';
import { Page } from '@/components/core/Page';
import { Stack } from '@/components/core/Stack';
import { LiveCard } from '@/components/meets/LiveCard';
import { MeetCalendar } from '@/components/meets/MeetCalendar';
import { MeetRow } from '@/components/meets/MeetRow';
import { MeetSheet } from '@/components/meets/MeetSheet';
import { OpenPageNote } from '@/components/meets/OpenPageNote';
import { ReminderNotices } from '@/components/meets/ReminderNotices';
import { useMeetLinks } from '@/hooks/useMeetLinks';
import { useMinute } from '@/hooks/useMinute';
import { localDay } from '@/lib/dates';
import { useAccountState } from '@/store/hooks';
import { selectMeetsByDate, selectProgramme } from '@/store/selectors/meets';

/** How many meets stand above the calendar, within reach without scrolling. */
const SOON = 2;

export function MeetListScreen(): ReactElement {
  const now = useMinute();
  const meets = useAccountState(selectMeetsByDate);
  const programme = useAccountState(selectProgramme);
  const { openMeet } = useMeetLinks();
  const [day, setDay] = useState<string>();
  const [adding, setAdding] = useState(false);

  const add = { label: 'Add meet', icon: 'plus', onPress: () => setAdding(true) } as const;
  const isPast = (meet: Meet): boolean => meet.endDate < wallTime(now, meet.timeZone).day;
  const section = (label: string, listed: Meet[]): ReactElement | false =>
    listed.length > 0 && (
      <Labelled label={label}>
        <Stack>
          {listed.map((meet) => (
            <MeetRow key={meet.id} meet={meet} onPress={() => openMeet(meet.id)} />
          ))}
        </Stack>
      </Labelled>
    );
  const onDay = day === undefined ? [] : meets.filter((meet) => isMeetDay(day, meet));
  const coming = meets.filter((meet) => !isPast(meet));
  const others = (listed: Meet[]): Meet[] => listed.filter((meet) => !onDay.includes(meet));

  return (
    <Page label="Meets" title="Your meets" footer={meets.length > 0 && <ActionButton {...add} />}>
      <ReminderNotices now={now} />
      <LiveCard programme={programme} now={now} />
      {meets.length === 0 && (
        <EmptyState
          icon="calendar"
          title="No meets yet"
          body="Add a meet to be reminded of each call, with or without a signal."
          action={add}
        />
      )}
      {section('Coming up', coming.slice(0, SOON))}
      <MeetCalendar meets={meets} today={localDay(now)} day={day} onChange={setDay} />
      {day !== undefined &&
        (section(dayName(day, 'EEEE d MMM'), onDay) || (
          <AppText
            look="small"
            tint="quiet"
          >{`No meet on ${dayName(day)}. “Add meet” starts one on that day.`}</AppText>
        ))}
      {section('Later', others(coming.slice(SOON)))}
      {section('Past', others(meets.filter(isPast)).reverse())}
      <OpenPageNote />
      {adding && (
        <MeetSheet
          day={day ?? localDay(now)}
          onClose={() => setAdding(false)}
          onSaved={(meetId) => {
            setAdding(false);
            setDay(undefined);
            openMeet(meetId);
          }}
        />
      )}
    </Page>
  );
}
