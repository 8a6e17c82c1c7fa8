import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/core/ActionButton';
import { Page } from '@/components/core/Page';
import { ProblemText } from '@/components/core/ProblemText';
import { PassportCard } from '@/components/passport/PassportCard';
import { SwimmerGate, type SwimmerPageProps } from '@/components/paywall/SwimmerGate';
import { useAttempt } from '@/hooks/useAttempt';
import { useBack } from '@/hooks/useBack';
import { exportPicture } from '@/lib/device/exportPicture';
import type { RouteProps } from '@/lib/routes';
import { measure, palette } from '@/theme';

const LABEL = 'Athletic Passport';

function PassportPage({ swimmer, swims }: SwimmerPageProps): ReactElement {
  const card = useRef<View>(null);
  const exporting = useAttempt(() => exportPicture(card, `${swimmer.name} - ${LABEL}`));
  const footer = (
    <>
      <ProblemText>
        {exporting.problem && `The picture could not be made. ${exporting.problem}`}
      </ProblemText>
      <ActionButton
        icon="share"
        label="Export image"
        busy={exporting.busy}
        onPress={exporting.run}
      />
    </>
  );
  return (
    <Page label={LABEL} leave={useBack()} footer={footer}>
      {/* A view that only lays out has no native counterpart to picture, unless it is kept. */}
      <View ref={card} collapsable={false} style={styles.picture}>
        <PassportCard swimmer={swimmer} swims={swims} />
      </View>
    </Page>
  );
}

export function PassportScreen({ route }: RouteProps<'Passport'>): ReactElement {
  return (
    <SwimmerGate forViewers label={LABEL} swimmerId={route.params.swimmerId} page={PassportPage} />
  );
}

const styles = StyleSheet.create({
  // A margin in the picture: its corners would otherwise be clear, which chat apps show as black.
  picture: { padding: measure.row, marginHorizontal: -measure.row, backgroundColor: palette.page },
});
