import { allowsSwimmers } from '@swim/domain/subscription';

import { useAccountState } from '@/store/hooks';
import { selectSquad } from '@/store/selectors/swimmers';

import { useTier } from './useTier';

interface SwimmerLimit {
  /** Another swimmer may be added, or brought back from the archive. */
  hasRoom: boolean;
  /** A downgrade left too many active swimmers, so nothing new may be recorded. */
  exceeded: boolean;
}

export function useSwimmerLimit(): SwimmerLimit {
  const tier = useTier();
  const count = useAccountState((state) => selectSquad(state).length);
  return { hasRoom: allowsSwimmers(tier, count + 1), exceeded: !allowsSwimmers(tier, count) };
}
