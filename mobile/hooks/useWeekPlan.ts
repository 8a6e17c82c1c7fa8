import { mondayOf, plannedWeek } from '@swim/domain/progress/plannedWeek';
import type { TrainingPlan } from '@swim/domain/records/trainingPlan';
import { useSyncExternalStore } from 'react';

import { requestWeek } from '@/lib/api/pro';
import { onForeground } from '@/lib/device/foreground';
import { useAccountState, useAccountStore } from '@/store/hooks';
import { saveRecords } from '@/store/ledger/edits';
import { selectTrainingPlans } from '@/store/selectors/records';
import type { AccountState } from '@/store/types';

import { type Attempt, useAttempt } from './useAttempt';
import { useSession } from './useSession';

interface WeekPlan {
  weekStart: string;
  plan?: TrainingPlan;
  generate: Attempt<[]>;
  /** Takes the session's place in the plan. */
  toggleDone: Attempt<[number]>;
}

/** A swimmer's plan for the week that it is now. */
export function useWeekPlan(swimmerId: string): WeekPlan {
  const { client, syncNow } = useSession();
  const store = useAccountStore();
  const weekStart = useSyncExternalStore(onForeground, () => mondayOf(Date.now()));
  const planIn = (state: AccountState): TrainingPlan | undefined =>
    selectTrainingPlans(state).find(
      (plan) => plan.swimmerId === swimmerId && plan.weekStart === weekStart,
    );
  const plan = useAccountState(planIn);

  const generate = useAttempt(async () => {
    // The server writes from the swims that it holds, and another phone may have marked sessions.
    await syncNow();
    const week = await requestWeek(client, swimmerId, weekStart);
    const record = plannedWeek(swimmerId, week, planIn(store.getState()));
    await store.dispatch(saveRecords({ kind: 'plan', record }));
  });
  const toggleDone = useAttempt(async (index: number) => {
    if (!plan) return;
    const sessions = plan.sessions.map((session, at) =>
      at === index ? { ...session, done: !session.done } : session,
    );
    await store.dispatch(saveRecords({ kind: 'plan', record: { ...plan, sessions } }));
  });
  return { weekStart, plan, generate, toggleDone };
}
