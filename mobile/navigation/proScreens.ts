import { PaywallScreen } from '@/screens/PaywallScreen';

import type { PushedScreens } from './types';

export const proScreens: PushedScreens = { Paywall: PaywallScreen };
