import { meetDates } from '@swim/domain/meets/entryForm';
import { dayName } from '@swim/domain/meets/wallClock';
import type { Meet } from '@swim/domain/records/meet';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { countOf } from '@/lib/wording';
import { useAccountState } from '@/store/hooks';
import { selectProgrammeOf } from '@/store/selectors/meets';
import { isOwnedBy } from '@/store/selectors/records';

import { InfoRow } from '../core/InfoRow';
import { RowCard } from '../core/RowCard';
import { Stamp } from './Stamp';

export function MeetRow({ meet, onPress }: { meet: Meet; onPress: () => void }): ReactElement {
  const events = useAccountState((state) => selectProgrammeOf(state, meet.id).length);
  const own = useAccountState((state) => isOwnedBy(meet, state.account.id));
  const year = isThisYear(parseISO(meet.endDate)) ? '' : dayName(meet.endDate, ' yyyy');
  const summary = `${meetDates(meet)}${year} · ${countOf(events, 'event')}${own ? '' : ' · Shared'}`;
  return (
    <RowCard>
      <InfoRow
        title={meet.name}
        details={[meet.venue ? `${summary}\n${meet.venue}` : summary]}
        leading={
          <Stamp label={dayName(meet.startDate, 'MMM')} figure={dayName(meet.startDate, 'd')} />
        }
        onPress={onPress}
      />
    </RowCard>
  );
}
