import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { MeetRoutes } from '@/lib/routes';
import { MeetListScreen } from '@/screens/MeetListScreen';
import { MeetScreen } from '@/screens/MeetScreen';

const { Navigator, Screen } = createNativeStackNavigator<MeetRoutes>();

export function MeetsStack(): ReactElement {
  return (
    <Navigator initialRouteName="MeetList" screenOptions={{ headerShown: false }}>
      <Screen name="MeetList" component={MeetListScreen} />
      <Screen name="Meet" component={MeetScreen} />
    </Navigator>
  );
}
