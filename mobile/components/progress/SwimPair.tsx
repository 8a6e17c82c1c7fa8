import { compareLaps } from '@swim/domain/progress/compare';
import type { Swim } from '@swim/domain/records/swim';
import { formatTime } from '@swim/domain/time/format';
import type { ReactElement } from 'react';

import { shortDate } from '@/lib/dates';

import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { Stack } from '../core/Stack';
import { voidTagOf } from './swimWording';
import { WaterLines } from './WaterLines';

interface Props {
  swim: Swim;
  other: Swim;
}

function resultLine({ swim, other }: Props): string {
  const finish = compareLaps(swim, other).find(({ distance }) => distance === swim.distance);
  if (!finish) return 'An unfinished swim has no final time to compare.';
  if (finish.gapMs === 0) return 'The two times are level.';
  const size = formatTime(Math.abs(finish.gapMs));
  return `This swim was ${size} ${finish.gapMs < 0 ? 'faster' : 'slower'}.`;
}

/** The final times of the two swims being compared. */
export function SwimPair(pair: Props): ReactElement {
  const side = (label: string, swim: Swim, align?: 'right'): ReactElement => (
    <Stack gap={2} grow={1} accessible>
      <AppText look="label" tint="quietOnFeature" align={align}>
        {label}
      </AppText>
      <AppText look="largeFigure" tint="onFeature" align={align}>
        {formatTime(swim.totalMs)}
      </AppText>
      <AppText look="detail" tint="quietOnFeature" align={align}>
        {[shortDate(swim.swamAt), voidTagOf(swim)].filter(Boolean).join(' · ')}
      </AppText>
    </Stack>
  );
  return (
    <Card look="feature" testID="swim-pair">
      <WaterLines />
      <Stack across="top">
        {side('This swim', pair.swim)}
        {side('Other swim', pair.other, 'right')}
      </Stack>
      <AppText look="card" tint="onFeature">
        {resultLine(pair)}
      </AppText>
    </Card>
  );
}
