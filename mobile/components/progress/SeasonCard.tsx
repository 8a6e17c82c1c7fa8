import { plotSwims } from '@swim/domain/progress/chart';
import { inSeason, type Season } from '@swim/domain/progress/seasons';
import type { Swim } from '@swim/domain/records/swim';
import { formatGap, formatTime } from '@swim/domain/time/format';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ShownEvent } from '@/hooks/useProgressChoice';

import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { ChartKey } from './ChartKey';
import { SeasonChart } from './SeasonChart';
import { SeasonPills } from './SeasonPills';
import { WaterLines } from './WaterLines';

interface Props {
  shown: ShownEvent;
  onSeason: (season: Season | undefined) => void;
  onOpen: (swim: Swim) => void;
}

function periodName(season: Season | undefined): string {
  if (!season) return 'Overall';
  const current = inSeason({ swamAt: new Date().toISOString() }, season);
  return current ? 'This season' : `In ${season.label}`;
}

/** An event's personal best, and its drop and chart over the chosen season. */
export function SeasonCard({ shown, onSeason, onOpen }: Props): ReactElement {
  const { log, swims, season, broughtIn, fastest, dropMs } = shown;
  const plot = useMemo(() => plotSwims(swims, broughtIn), [swims, broughtIn]);
  return (
    <Card look="feature" testID="season-card" style={styles.card}>
      <WaterLines />
      <View style={styles.figures}>
        <View accessible>
          <AppText look="label" tint="quietOnFeature">
            Personal best
          </AppText>
          <AppText look="hugeFigure" tint="onFeature" style={styles.best}>
            {log.best ? formatTime(log.best.totalMs) : '–'}
          </AppText>
        </View>
        {dropMs !== undefined && (
          <View accessible style={styles.drop}>
            <AppText look="label" tint="quietOnFeature">
              {periodName(season)}
            </AppText>
            <AppText look="largeFigure" tint="onFeature" testID="season-drop" style={styles.gap}>
              {formatGap(dropMs)}
            </AppText>
          </View>
        )}
      </View>
      {fastest && fastest !== log.best && (
        <AppText look="detail" tint="quietOnFeature">
          {`Season best ${formatTime(fastest.totalMs)}`}
        </AppText>
      )}
      {plot ? (
        <>
          <SeasonChart plot={plot} bestId={log.best?.id} onOpen={onOpen} />
          <ChartKey crowded={plot.specks.length > 0} />
        </>
      ) : (
        <AppText tint="quietOnFeature">
          Nothing to chart: disqualified and unfinished swims don’t count. History lists them.
        </AppText>
      )}
      <SeasonPills seasons={shown.seasons} value={season} onChange={onSeason} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingBottom: 8 },
  figures: { flexDirection: 'row', justifyContent: 'space-between', gap: 8, flexWrap: 'wrap' },
  best: { fontSize: 30, lineHeight: 38 },
  drop: { alignItems: 'flex-end', marginLeft: 'auto' },
  gap: { lineHeight: 38 },
});
