import { useNavigation } from '@react-navigation/native';
import { analyse } from '@swim/domain/pacing/analysis';
import { type Phase, PHASES, TYPICAL_SCORE } from '@swim/domain/pacing/scores';
import type { Performance } from '@swim/domain/records/swim';
import type { ReactElement } from 'react';

import { useTier } from '@/hooks/useTier';

import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { InfoRow } from '../core/InfoRow';
import { RowCard } from '../core/RowCard';
import { Stack } from '../core/Stack';
import { Tag } from '../core/Tag';
import { Meter } from './Meter';

const PHASE_NAMES: Record<Phase, string> = { start: 'Start', turn: 'Turns', finish: 'Finish' };

/** Start, turn and finish scores on Pro; on Free, the way to them. Nothing without an analysis. */
export function AnalysisCard({ swim }: { swim: Performance }): ReactElement | null {
  const navigation = useNavigation();
  const tier = useTier();
  const analysis = analyse(swim);
  if (!analysis) return null;
  if (tier === 'free') {
    return (
      <RowCard>
        <InfoRow
          title="Analysis"
          details={['Start, turns and finish']}
          trailing={<Tag>Pro</Tag>}
          onPress={() => navigation.navigate('Paywall')}
        />
      </RowCard>
    );
  }
  return (
    <Card testID="analysis-card">
      <Stack across="spread">
        <AppText role="heading" look="label">
          Analysis
        </AppText>
        <AppText look="label" align="right">{`Typical: ${TYPICAL_SCORE}/100`}</AppText>
      </Stack>
      {PHASES.map((phase) => {
        const scored = analysis[phase];
        const tint = scored?.compared ? 'text' : 'quiet';
        return (
          scored && (
            <Stack key={phase} gap={5} accessible>
              <Stack across="spread">
                <AppText look="strong">{PHASE_NAMES[phase]}</AppText>
                <AppText look="largeFigure" tint={tint} testID={`score-${phase}`}>
                  {scored.score}
                </AppText>
              </Stack>
              <Meter height={4} share={scored.score / 100} tint={tint} />
              <AppText look="small" tint="quiet">
                {scored.line}
              </AppText>
            </Stack>
          )
        );
      })}
      <AppText look="detail">Pacing, not technique</AppText>
    </Card>
  );
}
