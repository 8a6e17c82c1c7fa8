import { useNavigation } from '@react-navigation/native';
import type { Meet, MeetEvent } from '@swim/domain/records/meet';
import type { Swim } from '@swim/domain/records/swim';

import { useAccountDispatch } from '@/store/hooks';
import { draftChanged, setupChanged } from '@/store/slices/capture';

import { useSwimmerLimit } from './useSwimmerLimit';

interface CaptureLinks {
  /** Opens Capture prefilled, one tap from armed. */
  timeEntry: (entry: MeetEvent, meet: Meet) => void;
  /** Opens manual entry for the event's official time. */
  enterResult: (entry: MeetEvent, meet: Meet) => void;
  /** Opens a saved swim in Review. */
  editSwim: (swim: Swim) => void;
}

/** The ways into capture from other screens. They are for the account's own swimmers only. */
export function useCaptureLinks(): CaptureLinks {
  const navigation = useNavigation();
  const dispatch = useAccountDispatch();
  const { exceeded } = useSwimmerLimit();
  const prefill = ({ id, swimmerId, stroke, distance }: MeetEvent, { course }: Meet): void => {
    dispatch(
      setupChanged({ swimmerId, stroke, distance, course, context: 'meet', meetEventId: id }),
    );
  };
  const openCapture = (): void => navigation.navigate('Tabs', { screen: 'Capture' }, { pop: true });
  return {
    timeEntry(entry, meet) {
      prefill(entry, meet);
      openCapture();
    },
    enterResult(entry, meet) {
      prefill(entry, meet);
      if (exceeded) openCapture();
      else navigation.navigate('ManualEntry');
    },
    editSwim(swim) {
      dispatch(draftChanged(swim));
      navigation.navigate('Review');
    },
  };
}
