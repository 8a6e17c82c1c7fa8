import { type Standing, standingOf } from '@swim/domain/progress/standing';
import type { Swim } from '@swim/domain/records/swim';
import type { Swimmer } from '@swim/domain/records/swimmer';
import { eventKey } from '@swim/domain/events';
import { useMemo } from 'react';

import { useAccountState } from '@/store/hooks';
import { selectRecord } from '@/store/selectors/records';

import { useEventLogs } from './useEventLogs';

export interface SavedSwim extends Standing<Swim> {
  swim: Swim;
  swimmer: Swimmer;
  /** The swimmer's other swims of the event, in no set order. */
  others: Swim[];
  /** The same, with this one. */
  ofEvent: Swim[];
}

/** A swim among the others of its event. Undefined once it is deleted or no longer shared. */
export function useSavedSwim(swimId: string): SavedSwim | undefined {
  const swim = useAccountState((state) => selectRecord(state, 'swim', swimId));
  const swimmer = useAccountState((state) => selectRecord(state, 'swimmer', swim?.swimmerId));
  const logs = useEventLogs(swim?.swimmerId ?? '');
  return useMemo(() => {
    if (!swim || !swimmer) return undefined;
    const swims = logs.find(({ key }) => key === eventKey(swim))?.swims ?? [];
    const others = swims.filter(({ id }) => id !== swim.id);
    const ofEvent = [swim, ...others];
    return { swim, swimmer, others, ofEvent, ...standingOf(swim, ofEvent) };
  }, [swim, swimmer, logs]);
}
