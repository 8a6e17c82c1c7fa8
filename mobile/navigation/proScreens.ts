import { InsightsScreen } from '@/screens/InsightsScreen';
import { PassportScreen } from '@/screens/PassportScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { ScoreboardImportScreen } from '@/screens/ScoreboardImportScreen';
import { TrainingPlanScreen } from '@/screens/TrainingPlanScreen';

import type { PushedScreens } from './types';

export const proScreens: PushedScreens = {
  Paywall: PaywallScreen,
  Insights: InsightsScreen,
  Passport: PassportScreen,
  TrainingPlan: TrainingPlanScreen,
  ScoreboardImport: ScoreboardImportScreen,
};
