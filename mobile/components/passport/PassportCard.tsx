import { bestsByEvent } from '@swim/domain/bests';
import { eventKey, eventName } from '@swim/domain/events';
import { averageScores } from '@swim/domain/pacing/analysis';
import { PHASES, TYPICAL_SCORE } from '@swim/domain/pacing/scores';
import { seasonBestCount } from '@swim/domain/progress/seasonFigures';
import { seasonAt } from '@swim/domain/progress/seasons';
import type { Swim } from '@swim/domain/records/swim';
import type { Swimmer } from '@swim/domain/records/swimmer';
import { formatTime } from '@swim/domain/time/format';
import { format } from 'date-fns/format';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { countOf } from '@/lib/wording';
import { useAccountState } from '@/store/hooks';
import { measure, palette } from '@/theme';

import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { Headline } from '../core/Headline';
import { Stack } from '../core/Stack';
import { WaterLines } from '../progress/WaterLines';
import { ScoreRing } from './ScoreRing';

interface Props {
  swimmer: Swimmer;
  swims: Swim[];
}

/** A longer name is set smaller, so that the picture holds all of it. */
const LONGEST_HEADLINE = 24;

function Count({ label, count }: { label: string; count: number }): ReactElement {
  return (
    <Stack accessible gap={0} testID={`passport-${label}`}>
      <AppText look="largeFigure" tint="onFeature">
        {count}
      </AppText>
      <AppText look="label" tint="quietOnFeature" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Stack>
  );
}

export function PassportCard({ swimmer, swims }: Props): ReactElement {
  const seasonStart = useAccountState((state) => state.preferences.seasonStart);
  const [now] = useState(() => Date.now());
  const { season, seasonBests, bests, averages } = useMemo(() => {
    const current = seasonAt(now, seasonStart);
    return {
      season: current,
      seasonBests: seasonBestCount(swims, current),
      bests: [...bestsByEvent(swims).values()],
      averages: averageScores(swims),
    };
  }, [swims, now, seasonStart]);
  return (
    <Card look="feature" testID="passport">
      <WaterLines />
      <AppText look="label" tint="quietOnFeature">
        Passport · {season.label}
      </AppText>
      <Stack gap={2}>
        {swimmer.name.length <= LONGEST_HEADLINE ? (
          <Headline tint="onFeature">{swimmer.name}</Headline>
        ) : (
          <AppText role="heading" look="section" tint="onFeature">
            {swimmer.name}
          </AppText>
        )}
        <AppText look="detail" tint="quietOnFeature">
          {[`Born ${swimmer.birthYear}`, swimmer.club].filter(Boolean).join(' · ')}
        </AppText>
      </Stack>
      <Stack across="spread" style={styles.part}>
        <Count label="Swims" count={swims.length} />
        <Count label="Season bests" count={seasonBests} />
      </Stack>
      <Stack style={styles.part}>
        <AppText look="label" tint="quietOnFeature">
          Personal bests
        </AppText>
        {bests.length === 0 && (
          <AppText tint="onFeature">The first finished swim goes here.</AppText>
        )}
        {bests.map((best) => (
          <Stack key={best.id} accessible across="spread" testID={`passport-${eventKey(best)}`}>
            <Stack grow={1} gap={0}>
              <AppText look="strong" tint="onFeature">
                {eventName(best)}
              </AppText>
              <AppText look="detail" tint="quietOnFeature">
                {format(best.swamAt, 'd MMM yyyy')}
              </AppText>
            </Stack>
            <AppText look="largeFigure" tint="best">
              {formatTime(best.totalMs)}
            </AppText>
          </Stack>
        ))}
      </Stack>
      <Stack style={styles.part}>
        <AppText look="label" tint="quietOnFeature">
          Analysis averages
        </AppText>
        {averages && (
          <Stack across="top" gap={0}>
            {PHASES.map((phase) => (
              <ScoreRing key={phase} label={phase} score={averages[phase]} />
            ))}
          </Stack>
        )}
        <AppText look="small" tint="quietOnFeature">
          {averages
            ? `Pacing in ${countOf(averages.swimCount, 'swim')} with splits. ${TYPICAL_SCORE} is typical.`
            : 'These need a swim timed with splits.'}
        </AppText>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  part: {
    marginTop: 4,
    paddingTop: measure.section,
    borderTopWidth: 1,
    borderTopColor: palette.lineOnFeature,
  },
});
