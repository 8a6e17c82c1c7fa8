import { planReminders, type ReminderPlan } from '@swim/domain/meets/reminders';

import { onForeground } from '@/lib/device/foreground';
import { notifier } from '@/lib/device/notifications';
import { selectCaptureUnderWay } from '@/store/selectors/capture';
import { selectProgramme } from '@/store/selectors/meets';
import { alertRaised, remindersChecked } from '@/store/slices/reminders';

import type { StartService } from '../types';
import { reconcile } from './reconcile';

/** While reminders are ahead, a failure is retried and the permission read again this often. */
const LOOK_EVERY_MS = 30_000;

/** The phone has one schedule, so all work on it takes turns, also from one account to the next. */
let lastTurn = Promise.resolve();

function inTurn(job: () => Promise<void>): Promise<void> {
  lastTurn = lastTurn.then(job, job);
  return lastTurn;
}

/** Keeps the phone's scheduled notifications equal to `planReminders`. */
export const startReminders: StartService = ({ store }) => {
  let stopped = false;
  let queued = false;
  let rewrite = true;
  let awaited = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const announce = ({ upcoming, due }: ReminderPlan): void => {
    for (const { entryId } of due) if (awaited.has(entryId)) store.dispatch(alertRaised(entryId));
    awaited = new Set(upcoming.map(({ entryId }) => entryId));
  };

  const pass = async (): Promise<void> => {
    queued = false;
    // Until the swims are read, an event that has its result would look unswum.
    if (stopped || store.getState().ledger.swims === 'loading') return;
    const plan = planReminders(selectProgramme(store.getState()), Date.now());
    announce(plan);
    const rewriting = rewrite;
    rewrite = false;
    const health = await reconcile(plan, rewriting).catch(({ message }: Error) => ({
      failure: message,
    }));
    if (stopped) return;
    rewrite ||= rewriting && health.failure !== undefined;
    store.dispatch(remindersChecked(health));
    clearTimeout(timer);
    const untilNext = (plan.upcoming[0]?.at ?? Infinity) - Date.now();
    if (untilNext < Infinity || health.failure) {
      timer = setTimeout(look, Math.min(untilNext, LOOK_EVERY_MS));
    }
  };

  /** However many edits come during a pass, one more pass follows, on the latest state. */
  function look(): void {
    if (queued) return;
    queued = true;
    void inTurn(pass);
  }

  let seen = store.getState();
  const stopWatching = store.subscribe(() => {
    const [before, state] = [seen, store.getState()];
    seen = state;
    if (state.ledger !== before.ledger || state.reminders.checks !== before.reminders.checks)
      look();
  });
  const stopListening = onForeground(() => {
    rewrite = true;
    look();
  });
  notifier.presentInFront(() => selectCaptureUnderWay(store.getState()));
  look();

  return {
    stop() {
      stopped = true;
      clearTimeout(timer);
      stopWatching();
      stopListening();
    },
    // A refusal must not keep the user signed in; the next account's first pass removes strays.
    signedOut: () => inTurn(() => notifier.clear().catch(() => undefined)),
  };
};
