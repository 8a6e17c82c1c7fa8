import type { ReactElement } from 'react';

import { EmptyState } from '@/components/core/EmptyState';
import { Page } from '@/components/core/Page';
import { NoSwims } from '@/components/progress/NoSwims';
import { ImportPage } from '@/components/scoreboard/ImportPage';
import { useBack } from '@/hooks/useBack';
import type { RouteProps } from '@/lib/routes';
import { useAccountState } from '@/store/hooks';
import { selectRecord, selectSwimsReady } from '@/store/selectors/records';
import { selectPhotographedRace } from '@/store/selectors/scoreboard';

export function ScoreboardImportScreen({ route }: RouteProps<'ScoreboardImport'>): ReactElement {
  const back = useBack();
  const race = useAccountState((state) => selectPhotographedRace(state, route.params.meetEventId));
  const swimsReady = useAccountState(selectSwimsReady);
  const swimmer = useAccountState((state) =>
    selectRecord(state, 'swimmer', race?.opened.swimmerId),
  );
  // A result must not be saved before the one that it would replace has been read.
  if (race && swimsReady) return <ImportPage race={race} />;
  return (
    <Page label="Scoreboard import" leave={back}>
      {swimmer ? (
        <NoSwims swimmer={swimmer} />
      ) : (
        <EmptyState
          icon="calendar"
          title="This event is gone"
          body="It was deleted, perhaps on another phone."
          action={{ label: 'Go back', onPress: back.onPress }}
        />
      )}
    </Page>
  );
}
