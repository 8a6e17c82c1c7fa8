import { counts } from '@swim/domain/bests';
import { MIN_SWIMS_FOR_TIPS } from '@swim/domain/coaching/tips';
import type { Swim } from '@swim/domain/records/swim';
import type { ReactElement } from 'react';

import { useTips } from '@/hooks/useTips';
import { shortDate } from '@/lib/dates';
import { countOf } from '@/lib/wording';

import { ActionButton } from '../core/ActionButton';
import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { EmptyState } from '../core/EmptyState';
import { Labelled } from '../core/Labelled';
import { CallProblem } from '../paywall/CallProblem';

interface Props {
  swimmerId: string;
  swims: Swim[];
}

export function TipsSection({ swimmerId, swims }: Props): ReactElement {
  const { latest, refresh } = useTips(swimmerId);
  const counted = swims.filter(counts).length;
  if (counted < MIN_SWIMS_FOR_TIPS) {
    return (
      <Labelled label="Tips">
        <EmptyState
          icon="message-circle"
          title={`Record ${MIN_SWIMS_FOR_TIPS}+ swims for tips`}
          body={`${countOf(counted, 'finished swim')} so far. Swims with splits give the best tips.`}
        />
      </Labelled>
    );
  }
  return (
    <Labelled label="Tips" aside={latest && `Written ${shortDate(latest.createdAt)}`}>
      {latest?.tips.map(({ text, basedOnSwimIds }) => (
        <Card key={text} testID="tip">
          <AppText>{text}</AppText>
          <AppText look="detail">From {countOf(basedOnSwimIds.length, 'swim')}</AppText>
        </Card>
      )) ?? (
        <AppText tint="quiet">
          Tap Refresh for tips written from this swimmer’s own times and splits.
        </AppText>
      )}
      <CallProblem error={refresh.error} />
      <ActionButton
        look={latest ? 'outline' : 'main'}
        icon="refresh-cw"
        label="Refresh"
        busy={refresh.busy}
        onPress={refresh.run}
      />
    </Labelled>
  );
}
