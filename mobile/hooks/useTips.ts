import type { TipsReply } from '@swim/domain/api/replies';
import { useEffect, useMemo, useState } from 'react';

import { requestTips } from '@/lib/api/pro';
import { keptTips } from '@/services/keptTips';
import { useAccountState } from '@/store/hooks';

import { type Attempt, useAttempt } from './useAttempt';
import { useSession } from './useSession';

interface Tips {
  latest?: TipsReply;
  refresh: Attempt<[]>;
}

export function useTips(swimmerId: string): Tips {
  const { client, syncNow } = useSession();
  const userId = useAccountState((state) => state.account.id);
  const kept = useMemo(() => keptTips(userId, swimmerId), [userId, swimmerId]);
  const [latest, setLatest] = useState<TipsReply>();

  useEffect(() => {
    // Tips that cannot be read back are one Refresh away.
    kept.read().then(
      (stored) => setLatest((fresh) => fresh ?? stored),
      () => undefined,
    );
  }, [kept]);

  const refresh = useAttempt(async () => {
    // The server writes from the swims that it holds.
    await syncNow();
    const reply = await requestTips(client, swimmerId);
    setLatest(reply);
    await kept.write(reply).catch((cause: unknown) => {
      throw new Error('These tips could not be kept for reading offline.', { cause });
    });
  });
  return { latest, refresh };
}
