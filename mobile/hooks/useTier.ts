import { type Tier, tierAt } from '@swim/domain/subscription';

import { useAccountState } from '@/store/hooks';

/** The plan in force now. */
export function useTier(): Tier {
  return useAccountState((state) => tierAt(state.account, Date.now()));
}
