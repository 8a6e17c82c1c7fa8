import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/core/EmptyState';
import { Page } from '@/components/core/Page';
import { SwimmerProgress } from '@/components/progress/SwimmerProgress';
import { SwimmerDropdown } from '@/components/swimmers/SwimmerDropdown';
import type { TabRoutes } from '@/lib/routes';
import { useAccountState } from '@/store/hooks';
import { selectFollowed } from '@/store/selectors/progress';

export function ProgressScreen(): ReactElement {
  const route = useRoute<RouteProp<TabRoutes, 'Progress'>>();
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Progress'>>();
  const swimmers = useAccountState(selectFollowed);
  // The route holds the choice, so the picker and a link from another screen can't disagree.
  const swimmer = swimmers.find(({ id }) => id === route.params?.swimmerId) ?? swimmers[0];
  if (!swimmer) {
    return (
      <Page label="Progress" title="The season">
        <EmptyState
          icon="trending-up"
          title="Nobody to follow yet"
          body="Once you have a swimmer, their bests and their season appear here."
          action={{ label: 'Go to your swimmers', onPress: () => navigation.navigate('Swimmers') }}
        />
      </Page>
    );
  }
  return (
    <SwimmerProgress
      key={swimmer.id}
      swimmer={swimmer}
      picker={
        <SwimmerDropdown
          bare
          swimmers={swimmers}
          value={swimmer.id}
          onChange={(swimmerId) => navigation.setParams({ swimmerId })}
        />
      }
    />
  );
}
