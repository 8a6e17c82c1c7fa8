import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Asks `holdOn` whenever something would take this screen away, such as Android's back button. */
export function useLeaveGuard(holdOn: () => boolean): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (holdOn()) event.preventDefault();
      }),
    [navigation, holdOn],
  );
}
