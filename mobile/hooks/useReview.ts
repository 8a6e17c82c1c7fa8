import {
  getFocusedRouteNameFromRoute,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import type { Problems } from '@swim/domain/records/fields';
import type { Swim } from '@swim/domain/records/swim';
import { resultOf } from '@swim/domain/results';
import { type Draft, draftProblems } from '@swim/domain/review/draft';
import { resumeFromDraft } from '@swim/domain/review/resume';
import { useMemo } from 'react';

import { saveDraft, stepRace } from '@/store/captureFlow';
import { useAccountDispatch, useAccountState } from '@/store/hooks';
import { selectSwimsOf } from '@/store/selectors/records';
import { captureEnded, draftChanged } from '@/store/slices/capture';

import { type Attempt, useAttempt } from './useAttempt';

interface Review {
  problems: Problems;
  /** Another swim that is the result of the draft's meet event already. */
  earlier?: Swim;
  /** A question is open or a rule is broken, so the draft cannot be saved yet. */
  blocked: boolean;
  change: (draft: Draft) => void;
  save: Attempt<[]>;
  discard: () => void;
  /** Present while the race's clock is still running. */
  resumeWatch?: () => void;
}

export function useReview(draft: Draft): Review {
  const navigation = useNavigation();
  const dispatch = useAccountDispatch();
  const stoppedBy = useAccountState((state) => state.capture.race?.stoppedBy);
  const result = useAccountState((state) =>
    draft.meetEventId
      ? resultOf(selectSwimsOf(state, draft.swimmerId), draft.meetEventId)
      : undefined,
  );
  const earlier = result?.id === draft.id || draft.updatedAt ? undefined : result;
  const problems = useMemo(() => draftProblems(draft), [draft]);

  const save = useAttempt(async () => {
    const tabs = navigation.getState()?.routes[0];
    await dispatch(saveDraft(draft));
    if (draft.updatedAt) navigation.goBack();
    else if (tabs && getFocusedRouteNameFromRoute(tabs) === 'Meets') {
      navigation.dispatch(StackActions.popToTop());
    } else {
      const params = { savedSwimId: draft.id };
      navigation.navigate('Tabs', { screen: 'Capture', params }, { pop: true });
    }
  });
  const resumeWatch = (): void => {
    dispatch(stepRace((race) => resumeFromDraft(race, draft)));
    dispatch(draftChanged(undefined));
    navigation.dispatch(StackActions.replace('Watch'));
  };
  return {
    problems,
    earlier,
    blocked: draft.asking === 'finish' || earlier !== undefined || Object.keys(problems).length > 0,
    save,
    change: (changed) => void dispatch(draftChanged(changed)),
    discard() {
      dispatch(captureEnded());
      navigation.goBack();
    },
    resumeWatch: stoppedBy && stoppedBy !== 'overtime' ? resumeWatch : undefined,
  };
}
