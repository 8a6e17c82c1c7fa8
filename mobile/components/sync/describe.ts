import type { Tombstone } from '@swim/domain/api/sync';
import { eventName, raceName } from '@swim/domain/events';
import type { Swim } from '@swim/domain/records/swim';
import { formatTime } from '@swim/domain/time/format';
import { format } from 'date-fns';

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

/** Everything by which two versions of a swim can differ to the eye. */
export function describeSwim(state: AccountState, version: Swim | Tombstone): string {
  if (version.deletedAt || !('totalMs' in version)) return 'Deleted';
  const splits = version.splits.slice(0, -1).map(({ cumulativeMs }) => formatTime(cumulativeMs));
  return joined(
    formatTime(version.totalMs),
    version.disqualified && 'DQ',
    version.unfinished && 'Did not finish',
    nameOf(state, version.swimmerId),
    eventName(version),
    shortDate(version.swamAt),
    version.context === 'meet' ? 'Meet' : 'Training',
    splits.length > 0 && `Splits ${splits.join(', ')}`,
  );
}

export function describeEntry(state: AccountState, { kind, record }: Entry): string {
  const what = (...parts: (string | undefined)[]): string =>
    joined(record.deletedAt && 'Deletion', ...parts);
  switch (kind) {
    case 'swim':
      return what(describeSwim(state, { ...record, deletedAt: undefined }));
    case 'swimmer':
      return what('Swimmer', record.name);
    case 'meet':
      return what('Meet', record.name);
    case 'event':
      return what('Event', nameOf(state, record.swimmerId), raceName(record));
    case 'goal':
      return what('Goal', nameOf(state, record.swimmerId), eventName(record));
    case 'plan':
      return what('Training plan', nameOf(state, record.swimmerId), shortDate(record.weekStart));
  }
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
