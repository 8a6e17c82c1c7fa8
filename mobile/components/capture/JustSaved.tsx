import { eventOf } from '@swim/domain/events';
import type { Swim } from '@swim/domain/records/swim';
import type { Setup } from '@swim/domain/stopwatch/setup';
import type { ReactElement } from 'react';

import { useArm } from '@/hooks/useArm';
import { useAccountDispatch, useAccountState } from '@/store/hooks';
import { selectSquad } from '@/store/selectors/swimmers';
import { setupChanged } from '@/store/slices/capture';

import { ActionButton } from '../core/ActionButton';
import { Stack } from '../core/Stack';
import { ResultCard } from '../review/ResultCard';

interface Props {
  swim: Swim;
  /** Absent when nothing more may be recorded. */
  setup?: Setup;
  onDone: () => void;
}

/** The swim that was just saved, and the two things that usually come next. */
export function JustSaved({ swim, setup, onDone }: Props): ReactElement {
  const dispatch = useAccountDispatch();
  const arm = useArm();
  const squad = useAccountState(selectSquad);
  const next = squad[(squad.findIndex(({ id }) => id === swim.swimmerId) + 1) % squad.length];
  const choose = (swimmerId: string): Partial<Setup> =>
    dispatch(setupChanged({ ...eventOf(swim), swimmerId })).payload;
  return (
    <Stack>
      <ResultCard swim={swim} saved />
      {setup && (
        <Stack across="centre">
          <ActionButton
            compact
            grow={1}
            look="outline"
            label="Go again"
            onPress={() => arm({ ...setup, ...choose(swim.swimmerId) })}
          />
          {next && next.id !== swim.swimmerId && (
            <ActionButton
              compact
              grow={1}
              look="outline"
              label="Next swimmer"
              onPress={() => {
                choose(next.id);
                onDone();
              }}
            />
          )}
        </Stack>
      )}
    </Stack>
  );
}
