import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { MeetSchedule } from '@/components/meets/MeetSchedule';
import type { RouteProps } from '@/lib/routes';
import { useAccountState } from '@/store/hooks';
import { selectRecord } from '@/store/selectors/records';

/** Returns to the list when its meet is deleted, here or on another phone, or no longer shared. */
export function MeetScreen({ route }: RouteProps<'Meet'>): ReactElement | null {
  const navigation = useNavigation();
  const meet = useAccountState((state) => selectRecord(state, 'meet', route.params.meetId));
  const gone = meet === undefined;
  useEffect(() => {
    if (gone) navigation.dispatch(StackActions.popTo('MeetList'));
  }, [gone, navigation]);
  return meet ? <MeetSchedule key={meet.id} meet={meet} /> : null;
}
