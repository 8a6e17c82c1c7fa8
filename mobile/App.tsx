import type { ReactElement } from 'react';

import { SessionGate } from '@/providers/SessionGate';
import { Shell } from '@/providers/Shell';

export function App(): ReactElement {
  return (
    <Shell>
      <SessionGate />
    </Shell>
  );
}
