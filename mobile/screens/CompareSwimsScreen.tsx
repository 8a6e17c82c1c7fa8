import { bestOf } from '@swim/domain/bests';
import { eventName } from '@swim/domain/events';
import type { Swim } from '@swim/domain/records/swim';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/core/ActionButton';
import { EmptyState } from '@/components/core/EmptyState';
import { Page } from '@/components/core/Page';
import { LapComparison } from '@/components/progress/LapComparison';
import { GonePage } from '@/components/core/GonePage';
import { SwimList } from '@/components/progress/SwimList';
import { SwimPair } from '@/components/progress/SwimPair';
import { useBack } from '@/hooks/useBack';
import { useSavedSwim } from '@/hooks/useSavedSwim';
import type { RouteProps } from '@/lib/routes';

/** Opens against the personal best, or for that swim the one before it or the next fastest. */
export function CompareSwimsScreen({ route }: RouteProps<'CompareSwims'>): ReactElement {
  const back = useBack();
  const saved = useSavedSwim(route.params.swimId);
  const [otherId, setOtherId] = useState<string>();
  const [choosing, setChoosing] = useState(false);
  if (!saved) return <GonePage label="Swim" what="swim" />;

  const { swim, rival, others, ofEvent } = saved;
  const label = eventName(swim);
  if (choosing) {
    const choose = ({ id }: Swim): void => {
      setOtherId(id);
      setChoosing(false);
    };
    const close = { icon: 'x', label: 'Close', onPress: () => setChoosing(false) } as const;
    return (
      <Page list label={label} title="Compare with" leave={close}>
        <SwimList swims={others} ofEvent={ofEvent} onPress={choose} />
      </Page>
    );
  }

  const other =
    others.find(({ id }) => id === otherId) ?? rival ?? bestOf(others, swim) ?? others[0];
  const footer = others.length > 1 && (
    <ActionButton label="Choose another swim" onPress={() => setChoosing(true)} />
  );
  return (
    <Page label={label} title="Lap by lap" leave={back} footer={footer}>
      {other ? (
        <>
          <SwimPair swim={swim} other={other} />
          <LapComparison swim={swim} other={other} />
        </>
      ) : (
        <EmptyState
          icon="columns"
          title="Nothing to compare with"
          body="This is the only swim of its event. Time another to see them side by side."
        />
      )}
    </Page>
  );
}
