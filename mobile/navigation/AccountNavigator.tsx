import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useState } from 'react';

import { BounceShield } from '@/components/core/BounceShield';
import { SheetOverlay } from '@/components/core/SheetOverlay';
import { ReminderAlert } from '@/components/meets/ReminderAlert';
import { ReminderCard } from '@/components/meets/ReminderCard';
import type { StackRoutes, TabRoutes } from '@/lib/routes';
import { useAccountStore } from '@/store/hooks';
import { palette } from '@/theme';

import { accountScreens } from './accountScreens';
import { captureScreens } from './captureScreens';
import { progressScreens } from './progressScreens';
import { proScreens } from './proScreens';
import { Tabs } from './Tabs';

const { Navigator, Screen } = createNativeStackNavigator<StackRoutes>();

const SCREENS = Object.entries({
  Tabs,
  ...captureScreens,
  ...progressScreens,
  ...proScreens,
  ...accountScreens,
}) as [keyof StackRoutes, ComponentType][];

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palette.page, primary: palette.text },
};

const OVER_SHEETS = <ReminderCard />;

export function AccountNavigator({ firstTab }: { firstTab: keyof TabRoutes }): ReactElement {
  const store = useAccountStore();
  const [initialState] = useState((): InitialState => {
    const { race, draft } = store.getState().capture;
    const interrupted = draft ? [{ name: 'Review' }] : race ? [{ name: 'Watch' }] : [];
    return { routes: [{ name: 'Tabs', params: { screen: firstTab } }, ...interrupted] };
  });
  const container = useNavigationContainerRef();
  // Absent until the navigator is ready, which a tapped notification must wait for.
  const [route, setRoute] = useState<string>();
  const noteRoute = (): void => setRoute(container.getRootState()?.routes.at(-1)?.name);
  return (
    <NavigationContainer
      ref={container}
      onReady={noteRoute}
      onStateChange={noteRoute}
      theme={THEME}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <SheetOverlay value={OVER_SHEETS}>
        <Navigator
          screenOptions={({ route }) => ({
            headerShown: false,
            ...((route.name === 'Watch' || route.name === 'Review') && {
              gestureEnabled: false,
              animation: 'none',
            }),
          })}
        >
          {SCREENS.map(([name, component]) => (
            <Screen key={name} name={name} component={component} />
          ))}
        </Navigator>
      </SheetOverlay>
      {route !== undefined && <ReminderAlert route={route} />}
      <BounceShield />
    </NavigationContainer>
  );
}
