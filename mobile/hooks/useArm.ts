import { useNavigation } from '@react-navigation/native';
import { arm } from '@swim/domain/stopwatch/race';
import type { Setup } from '@swim/domain/stopwatch/setup';

import { useAccountDispatch } from '@/store/hooks';
import { raceChanged } from '@/store/slices/capture';

/** Opens the watch, waiting for the start. */
export function useArm(): (setup: Setup) => void {
  const navigation = useNavigation();
  const dispatch = useAccountDispatch();
  return (setup) => {
    dispatch(raceChanged(arm(setup)));
    navigation.navigate('Watch');
  };
}
