import { eventName, POOLS } from '@swim/domain/events';
import { formatGap, formatTime } from '@swim/domain/time/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SavedSwim } from '@/hooks/useSavedSwim';
import { useAccountState } from '@/store/hooks';
import { selectMeetNameOf } from '@/store/selectors/progress';

import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { Headline } from '../core/Headline';
import { circumstancesOf } from './swimWording';
import { WaterLines } from './WaterLines';

function standingLine({ swim, outcome }: SavedSwim): string | undefined {
  if (swim.disqualified) return 'Disqualified, so never a best';
  if (swim.unfinished) {
    const reached = swim.splits.at(-1);
    const where = reached ? `at ${reached.distance} ${POOLS[swim.course].unit}` : 'early';
    return `Stopped ${where}, so never a best`;
  }
  const lines: Partial<Record<typeof outcome, string>> = {
    first: 'Personal best · First time',
    best: 'Personal best',
    equal: 'Equals PB',
    former: 'A personal best on the day',
  };
  return lines[outcome];
}

/** The head of a swim's detail. It is gold while the swim is the personal best. */
export function SwimSummary({ saved }: { saved: SavedSwim }): ReactElement {
  const { swim, swimmer, outcome, gapMs } = saved;
  const meetName = useAccountState((state) => selectMeetNameOf(state, swim));
  const gold = outcome === 'first' || outcome === 'best';
  const tint = gold ? 'text' : 'onFeature';
  const quiet = gold ? 'text' : 'quietOnFeature';
  const standing = standingLine(saved);
  return (
    <Card look={gold ? 'best' : 'feature'} testID="swim-summary" style={styles.card}>
      {!gold && <WaterLines />}
      <AppText look="label" tint={quiet}>
        {swimmer.name}
      </AppText>
      <Headline tint={tint}>{eventName(swim)}</Headline>
      <View style={styles.figures}>
        <AppText look="hugeFigure" tint={tint}>
          {formatTime(swim.totalMs)}
        </AppText>
        {gapMs ? (
          <AppText look="figure" tint={tint}>
            {gold ? formatGap(gapMs) : `${formatGap(gapMs)} vs PB`}
          </AppText>
        ) : null}
      </View>
      {standing && (
        <AppText look="strong" tint={tint}>
          {standing}
        </AppText>
      )}
      <AppText look="detail" tint={quiet}>
        {circumstancesOf(swim)}
      </AppText>
      {meetName && (
        <AppText look="detail" tint={quiet}>
          {meetName}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
