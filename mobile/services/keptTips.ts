import type { TipsReply } from '@swim/domain/api/replies';

import { accountValue } from '@/lib/storage/accountValue';
import { selectRecord } from '@/store/selectors/records';
import { selectSwimmers } from '@/store/selectors/swimmers';

import type { StartService } from './types';

/** A swimmer's last tips, kept on the phone so that they can be read offline. */
export function keptTips(
  userId: string,
  swimmerId: string,
): ReturnType<typeof accountValue<TipsReply>> {
  return accountValue(userId, `tips/${swimmerId}`);
}

/** Tips name their swimmer, so they go when the swimmer is deleted, here or on another phone. */
export const startTipsSweep: StartService = ({ store }) => {
  let known = selectSwimmers(store.getState());
  const stop = store.subscribe(() => {
    const [before, state] = [known, store.getState()];
    known = selectSwimmers(state);
    if (known === before) return;
    for (const { id } of before) {
      if (selectRecord(state, 'swimmer', id)) continue;
      // What a failing disk leaves is never shown, and is erased with the account.
      keptTips(state.account.id, id)
        .remove()
        .catch(() => undefined);
    }
  });
  return { stop };
};
