import { FlashList } from '@shopify/flash-list';
import { bestOf, bestsWhenSwum, compareByDate } from '@swim/domain/bests';
import { eventName } from '@swim/domain/events';
import type { Swim } from '@swim/domain/records/swim';
import { type ReactElement, useMemo, useState } from 'react';

import { ActionButton } from '@/components/core/ActionButton';
import { EmptyState } from '@/components/core/EmptyState';
import { Page, pageContent } from '@/components/core/Page';
import { LapComparison } from '@/components/progress/LapComparison';
import { SwimGone } from '@/components/progress/SwimGone';
import { SwimPair } from '@/components/progress/SwimPair';
import { SwimRow } from '@/components/progress/SwimRow';
import { useBack } from '@/hooks/useBack';
import { useSavedSwim } from '@/hooks/useSavedSwim';
import type { RouteProps } from '@/lib/routes';

/** Opens against the personal best, or against the latest swim where there is none to race. */
export function CompareSwimsScreen({ route }: RouteProps<'CompareSwims'>): ReactElement {
  const back = useBack();
  const saved = useSavedSwim(route.params.swimId);
  const [otherId, setOtherId] = useState<string>();
  const [choosing, setChoosing] = useState(false);
  const { newestFirst, bestsOnTheDay } = useMemo(
    () => ({
      newestFirst: [...(saved?.others ?? [])].sort((a, b) => compareByDate(b, a)),
      bestsOnTheDay: bestsWhenSwum(saved ? [saved.swim, ...saved.others] : []),
    }),
    [saved],
  );
  if (!saved) return <SwimGone />;

  const { swim, rival } = saved;
  const label = eventName(swim);
  if (choosing) {
    const choose = ({ id }: Swim): void => {
      setOtherId(id);
      setChoosing(false);
    };
    const bestId = bestOf([swim, ...newestFirst], swim)?.id;
    const close = { icon: 'x', label: 'Close', onPress: () => setChoosing(false) } as const;
    return (
      <Page list label={label} title="Compare with" leave={close}>
        <FlashList
          data={newestFirst}
          keyExtractor={({ id }) => id}
          contentContainerStyle={pageContent}
          renderItem={({ item }) => (
            <SwimRow swim={item} bestId={bestId} bestsOnTheDay={bestsOnTheDay} onPress={choose} />
          )}
        />
      </Page>
    );
  }

  const other = newestFirst.find(({ id }) => id === otherId) ?? rival ?? newestFirst[0];
  const footer = newestFirst.length > 1 && (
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
