import type { Tombstone } from '@swim/domain/api/sync';
import { eventName, raceName } from '@swim/domain/events';
import type { Swim } from '@swim/domain/records/swim';
import { formatTime } from '@swim/domain/time/format';
import { format } from 'date-fns/format';

import { shortDate } from '@/lib/dates';
import { countOf } from '@/lib/wording';
import type { Entry } from '@/store/ledger/entry';
import { selectRecord } from '@/store/selectors/records';
import { selectQueue } from '@/store/selectors/sync';
import type { AccountState } from '@/store/types';

const joined = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

const nameOf = (state: AccountState, swimmerId: string): string | undefined =>
  selectRecord(state, 'swimmer', swimmerId)?.name;

/** A headline, then lines with all by which two versions of a swim can differ to the eye. */
export function describeSwim(state: AccountState, version: Swim | Tombstone): string[] {
  if (version.deletedAt || !('totalMs' in version)) return ['Deleted'];
  const splits = version.splits.slice(0, -1).map(({ cumulativeMs }) => formatTime(cumulativeMs));
  return [
    joined(formatTime(version.totalMs), version.disqualified && 'DQ', version.unfinished && 'DNF'),
    joined(nameOf(state, version.swimmerId), eventName(version)),
    joined(shortDate(version.swamAt), version.context === 'meet' ? 'Meet' : 'Training'),
    ...(splits.length > 0 ? [`Splits ${splits.join(', ')}`] : []),
  ];
}

function describeRecord(state: AccountState, { kind, record }: Entry): string[] {
  switch (kind) {
    case 'swim':
      return describeSwim(state, { ...record, deletedAt: undefined });
    case 'swimmer':
      return ['Swimmer', record.name];
    case 'meet':
      return ['Meet', record.name];
    case 'event':
      return ['Event', joined(nameOf(state, record.swimmerId), raceName(record))];
    case 'goal':
      return ['Goal', joined(nameOf(state, record.swimmerId), eventName(record))];
    case 'plan':
      return [
        'Training plan',
        joined(nameOf(state, record.swimmerId), shortDate(record.weekStart)),
      ];
  }
}

export function describeEntry(state: AccountState, entry: Entry): string[] {
  return [...(entry.record.deletedAt ? ['Deletion'] : []), ...describeRecord(state, entry)];
}

export function describeWaiting(state: AccountState): string {
  const { length } = selectQueue(state).unsynced;
  return length === 0 ? 'Nothing waiting' : `${countOf(length, 'change')} waiting`;
}

export function describeLastSync({ sync: { lastSyncedAt } }: AccountState): string {
  if (lastSyncedAt === undefined) return 'Not synced yet';
  const at = new Date(lastSyncedAt);
  return `Last synced ${shortDate(at.toISOString())}, ${format(at, 'HH:mm')}`;
}
