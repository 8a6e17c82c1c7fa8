import { useNavigation } from '@react-navigation/native';
import { lengthCount } from '@swim/domain/events';
import { formatTime } from '@swim/domain/time/format';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/core/ActionButton';
import { AppText } from '@/components/core/AppText';
import { Labelled } from '@/components/core/Labelled';
import { Notice } from '@/components/core/Notice';
import { Page } from '@/components/core/Page';
import { Stack } from '@/components/core/Stack';
import { AnalysisCard } from '@/components/progress/AnalysisCard';
import { DeleteSwimDialog } from '@/components/progress/DeleteSwimDialog';
import { LapBars } from '@/components/progress/LapBars';
import { GonePage } from '@/components/core/GonePage';
import { SwimSummary } from '@/components/progress/SwimSummary';
import { ReadOutCards } from '@/components/review/ReadOutCards';
import { SplitsTable } from '@/components/review/SplitsTable';
import { ConflictCard } from '@/components/sync/ConflictCard';
import { useBack } from '@/hooks/useBack';
import { useCaptureLinks } from '@/hooks/useCaptureLinks';
import { useSavedSwim } from '@/hooks/useSavedSwim';
import { shortDate } from '@/lib/dates';
import type { RouteProps } from '@/lib/routes';
import { useAccountState } from '@/store/hooks';
import { isOwnedBy } from '@/store/selectors/records';

export function SwimDetailScreen({ route }: RouteProps<'SwimDetail'>): ReactElement {
  const navigation = useNavigation();
  const back = useBack();
  const { editSwim } = useCaptureLinks();
  const saved = useSavedSwim(route.params.swimId);
  const userId = useAccountState((state) => state.account.id);
  const [deleting, setDeleting] = useState(false);
  if (!saved) return <GonePage label="Swim" what="swim" />;

  const { swim, swimmer, rival, outcome, others } = saved;
  const own = isOwnedBy(swimmer, userId);
  const split = swim.splits.length > 1;
  const footer = (own || others.length > 0) && (
    <Stack across="centre" gap={8}>
      {own && (
        <ActionButton grow={1} look="outline" label="Edit swim" onPress={() => editSwim(swim)} />
      )}
      {others.length > 0 && (
        <ActionButton
          grow={1}
          label="Compare"
          onPress={() => navigation.navigate('CompareSwims', { swimId: swim.id })}
        />
      )}
    </Stack>
  );
  const remove = {
    icon: 'trash-2',
    label: 'Delete swim',
    onPress: () => setDeleting(true),
  } as const;
  return (
    <Page label="Swim" leave={back} action={own ? remove : undefined} footer={footer}>
      <SwimSummary saved={saved} />
      <ConflictCard swimId={swim.id} />
      {split && rival && (
        <AppText look="small" tint="quiet">
          {`Gaps are to the ${outcome === 'best' ? 'previous ' : ''}PB, `}
          {`${formatTime(rival.totalMs)} on ${shortDate(rival.swamAt)}.`}
        </AppText>
      )}
      {split && <LapBars swim={swim} />}
      <ReadOutCards swim={swim} best={rival} />
      <AnalysisCard swim={swim} />
      {split ? (
        <Labelled label="Splits">
          <SplitsTable swim={swim} best={rival} testID="swim-split" />
        </Labelled>
      ) : (
        lengthCount(swim) > 1 && (
          <Notice
            title="No splits"
            body="With splits, a swim shows its laps and how it was paced."
          />
        )
      )}
      {deleting && <DeleteSwimDialog saved={saved} onCancel={() => setDeleting(false)} />}
    </Page>
  );
}
