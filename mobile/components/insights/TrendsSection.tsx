import { eventKey, eventName } from '@swim/domain/events';
import { trendsOf } from '@swim/domain/progress/trends';
import type { Swim } from '@swim/domain/records/swim';
import { formatGap } from '@swim/domain/time/format';
import { type ReactElement, useMemo } from 'react';

import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { Labelled } from '../core/Labelled';
import { Stack } from '../core/Stack';

export function TrendsSection({ swims }: { swims: Swim[] }): ReactElement {
  const trends = useMemo(() => trendsOf(swims), [swims]);
  return (
    <Labelled label="Trends">
      <Card>
        {trends.length === 0 && (
          <AppText tint="quiet">Record the same event twice to see its trend.</AppText>
        )}
        {trends.map(({ event, direction, changeMs, line }) => (
          <Stack key={eventKey(event)} gap={2} testID={`trend-${eventKey(event)}`}>
            <Stack across="spread">
              <AppText look="card">{eventName(event)}</AppText>
              <AppText
                look="figure"
                align="right"
                tint={direction === 'steady' ? 'quiet' : direction}
              >
                {direction === 'steady' ? 'Steady' : formatGap(changeMs)}
              </AppText>
            </Stack>
            <AppText look="small" tint="quiet">
              {line}
            </AppText>
          </Stack>
        ))}
      </Card>
    </Labelled>
  );
}
