import type { ReactElement } from 'react';

import { GonePage } from '@/components/core/GonePage';
import { Page } from '@/components/core/Page';
import { NoSwims } from '@/components/progress/NoSwims';
import { ImportPage } from '@/components/scoreboard/ImportPage';
import { useBack } from '@/hooks/useBack';
import type { RouteProps } from '@/lib/routes';
import { useAccountState } from '@/store/hooks';
import { selectRecord, selectSwimsReady } from '@/store/selectors/records';
import { selectPhotographedRace } from '@/store/selectors/scoreboard';

const LABEL = 'Scoreboard import';

export function ScoreboardImportScreen({ route }: RouteProps<'ScoreboardImport'>): ReactElement {
  const back = useBack();
  const race = useAccountState((state) => selectPhotographedRace(state, route.params.meetEventId));
  const swimsReady = useAccountState(selectSwimsReady);
  const swimmer = useAccountState((state) =>
    selectRecord(state, 'swimmer', race?.opened.swimmerId),
  );
  // A result must not be saved before the one that it would replace has been read.
  if (race && swimsReady) return <ImportPage race={race} />;
  if (!swimmer) return <GonePage label={LABEL} what="event" />;
  return (
    <Page label={LABEL} leave={back}>
      <NoSwims swimmer={swimmer} />
    </Page>
  );
}
