import { isMeetDay } from '@swim/domain/meets/entryForm';
import { daysAfter } from '@swim/domain/meets/wallClock';
import type { Meet } from '@swim/domain/records/meet';
import { type ReactElement, useState } from 'react';

import { MonthCalendar } from '../core/MonthCalendar';

interface Props {
  meets: Meet[];
  today: string;
  /** The chosen day; tapping it again chooses none. */
  day?: string;
  onChange: (day: string | undefined) => void;
}

export function MeetCalendar({ meets, today, day, onChange }: Props): ReactElement {
  const [inMonth, setInMonth] = useState(today);
  const marks = Array.from({ length: 31 }, (_, index) => {
    const date = daysAfter(`${inMonth.slice(0, 7)}-01`, index);
    return [date, { selected: date === day, marked: meets.some((meet) => isMeetDay(date, meet)) }];
  });
  return (
    <MonthCalendar
      current={today}
      markedDates={Object.fromEntries(marks)}
      onMonthChange={({ dateString }) => setInMonth(dateString)}
      onDayPress={({ dateString }) => onChange(dateString === day ? undefined : dateString)}
    />
  );
}
