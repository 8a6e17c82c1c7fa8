import { eventKey, eventName } from '@swim/domain/events';
import { trendsOf } from '@swim/domain/progress/trends';
import type { Swim } from '@swim/domain/records/swim';
import { formatGap } from '@swim/domain/time/format';
import { type ReactElement, useMemo } from 'react';

import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { Labelled } from '../core/Labelled';
import { Stack } from '../core/Stack';

/** A trend skips training among races, and the reverse, so it must say which swims it means. */
function scopeOf(swims: Swim[], swimIds: string[]): string {
  const used = swims.filter(({ id }) => swimIds.includes(id));
  if (used.every(({ context }) => context === 'meet')) return 'Meet swims';
  return used.some(({ context }) => context === 'meet') ? 'Meet and training' : 'Training swims';
}

export function TrendsSection({ swims }: { swims: Swim[] }): ReactElement {
  const trends = useMemo(
    () => trendsOf(swims).map((trend) => ({ ...trend, scope: scopeOf(swims, trend.swimIds) })),
    [swims],
  );
  return (
    <Labelled label="Trends">
      <Card>
        {trends.length === 0 && (
          <AppText tint="quiet">Record the same event twice to see its trend.</AppText>
        )}
        {trends.map(({ event, direction, changeMs, line, scope }) => (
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
            <AppText look="detail">{scope}</AppText>
            <AppText look="small" tint="quiet">
              {line}
            </AppText>
          </Stack>
        ))}
      </Card>
    </Labelled>
  );
}
