import type { Setup } from '@swim/domain/stopwatch/setup';
import { formatTime } from '@swim/domain/time/format';
import type { ReactElement, ReactNode } from 'react';

import { useAccountDispatch, useAccountState } from '@/store/hooks';
import { selectBest } from '@/store/selectors/capture';
import { selectSquad } from '@/store/selectors/swimmers';
import { setupChanged } from '@/store/slices/capture';

import { SwimmerDropdown } from '../swimmers/SwimmerDropdown';
import { ContextTiles } from './ContextTiles';
import { EventFields } from './EventFields';

interface Props {
  setup: Setup;
  /** Between the distance and the context. */
  children?: ReactNode;
}

/** Who swims what. The choices are remembered as they are made. */
export function SetupFields({ setup, children }: Props): ReactElement {
  const dispatch = useAccountDispatch();
  const squad = useAccountState(selectSquad);
  const best = useAccountState((state) => selectBest(state, setup));
  const change = (choice: Partial<Setup>): void => void dispatch(setupChanged(choice));
  return (
    <>
      <SwimmerDropdown
        swimmers={squad}
        value={setup.swimmerId}
        onChange={(swimmerId) => change({ swimmerId })}
      />
      <EventFields
        event={setup}
        distanceAside={best && `PB ${formatTime(best.totalMs)}`}
        onChange={change}
      />
      {children}
      <ContextTiles value={setup.context} onChange={(context) => change({ context })} />
    </>
  );
}
