import { useIsFocused } from '@react-navigation/native';
import type { EventLog } from '@swim/domain/progress/eventLogs';
import type { Swim } from '@swim/domain/records/swim';

import { useAccountState } from '@/store/hooks';
import { selectEventLogs } from '@/store/selectors/progress';

const NONE: EventLog<Swim>[] = [];

/**
 * A swimmer's swims by event. A hidden screen keeps what it last showed and catches up when it is
 * shown again, so that it adds nothing to the cost of saving a swim.
 */
export function useEventLogs(swimmerId: string): EventLog<Swim>[] {
  const focused = useIsFocused();
  return useAccountState(
    (state) => (focused ? selectEventLogs(state, swimmerId) : NONE),
    (shown, next) => !focused || shown === next,
  );
}
