import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

export type MeetRoutes = {
  MeetList: undefined;
  Meet: { meetId: string };
};

export type TabRoutes = {
  Capture: { savedSwimId?: string } | undefined;
  Meets: NavigatorScreenParams<MeetRoutes> | undefined;
  Progress: { swimmerId: string } | undefined;
  Swimmers: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Watch: undefined;
  ManualEntry: undefined;
  Review: undefined;
  SwimDetail: { swimId: string };
  CompareSwims: { swimId: string };
  Paywall: undefined;
  Insights: { swimmerId: string };
  Passport: { swimmerId: string };
  TrainingPlan: { swimmerId: string };
  ScoreboardImport: { meetEventId: string };
  ShareSwimmer: { swimmerId: string };
  SyncStatus: undefined;
};

type AllRoutes = StackRoutes & TabRoutes & MeetRoutes;

/** The props of the screen with that name. */
export interface RouteProps<Name extends keyof AllRoutes> {
  route: RouteProp<AllRoutes, Name>;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackRoutes {}
  }
}
