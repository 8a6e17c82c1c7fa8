import type { ReactElement } from 'react';

import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { Icon, type IconName } from '../core/Icon';
import { Stack } from '../core/Stack';

const PROMISES: [IconName, string][] = [
  ['watch', 'Time a race with one thumb'],
  ['award', 'Know at once if it was a best'],
  ['bell', 'Never miss the calling room'],
];

export function Welcome(): ReactElement {
  return (
    <Card look="feature">
      {PROMISES.map(([icon, promise]) => (
        <Stack key={icon} across="centre" gap={12}>
          <Icon name={icon} tint={icon === 'award' ? 'best' : 'onFeature'} />
          <AppText look="card" tint="onFeature">
            {promise}
          </AppText>
        </Stack>
      ))}
      <AppText look="detail" tint="quietOnFeature">
        Sign in once. After that it works with no signal.
      </AppText>
    </Card>
  );
}
