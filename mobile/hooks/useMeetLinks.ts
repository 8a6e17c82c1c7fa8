import { useNavigation } from '@react-navigation/native';

import { useAccountStore } from '@/store/hooks';
import { selectProgramme, selectSquadProgramme } from '@/store/selectors/meets';

import { useCaptureLinks } from './useCaptureLinks';

interface MeetLinks {
  openMeet: (meetId: string) => void;
  /** Where a reminder leads: the prefilled watch if the event can be timed, or else its meet. */
  openEntry: (entryId: string) => void;
}

export function useMeetLinks(): MeetLinks {
  const navigation = useNavigation();
  const store = useAccountStore();
  const { timeEntry } = useCaptureLinks();
  const openMeet = (meetId: string): void =>
    navigation.navigate(
      'Tabs',
      { screen: 'Meets', params: { screen: 'Meet', params: { meetId }, initial: false } },
      { pop: true },
    );
  return {
    openMeet,
    openEntry(entryId) {
      const state = store.getState();
      const call = selectProgramme(state).find(({ entry }) => entry.id === entryId);
      if (!call) navigation.navigate('Tabs', { screen: 'Meets' }, { pop: true });
      else if (call.result || !selectSquadProgramme(state).includes(call)) openMeet(call.meet.id);
      else timeEntry(call.entry, call.meet);
    },
  };
}
