import { eventName, STROKE_NAMES } from '@swim/domain/events';
import { lapsOf } from '@swim/domain/laps';
import { lengthsUnderWay, type Race, splitsOf } from '@swim/domain/stopwatch/race';
import { tapWalls } from '@swim/domain/stopwatch/setup';
import { STROKE_GUIDES } from '@swim/domain/strokes/guides';
import { formatTime } from '@swim/domain/time/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccountState } from '@/store/hooks';
import { selectBest } from '@/store/selectors/capture';
import { selectRecord } from '@/store/selectors/records';
import { measure, typeface } from '@/theme';

import { AppText } from '../core/AppText';
import { Stack } from '../core/Stack';
import { Digits } from './Digits';
import { LastSplit } from './LastSplit';
import { WallTrack } from './WallTrack';

interface Props {
  race: Race;
  overtime: boolean;
  onOvertime: () => void;
}

const fixedSize = { allowFontScaling: false, align: 'center' } as const;

export function WatchFace({ race, overtime, onOvertime }: Props): ReactElement {
  const { setup, anchor, stoppedBy } = race;
  const name = useAccountState((state) => selectRecord(state, 'swimmer', setup.swimmerId)?.name);
  const best = useAccountState((state) => selectBest(state, setup));
  const guide = STROKE_GUIDES[setup.stroke];
  const splits = splitsOf(race);
  const lap = lapsOf(splits).at(-1);
  const reached = lap?.distance ?? 0;
  // Once stopped, the face stays on the stretch that ended.
  const from = stoppedBy ? (lap?.from ?? 0) : reached;
  const nextWall = tapWalls(setup).find((wall) => wall > from) ?? setup.distance;
  const cue = guide.cue({ event: setup, reached: from, nextWall, splits, best });
  const projected = cue.projectedMs && `On for ${formatTime(cue.projectedMs)}`;

  const [prompt, hint] = overtime
    ? ['This watch has run for an hour', 'No swim is that long']
    : !anchor
      ? ['Tap anywhere on the signal', guide.startCue]
      : [
          `Tap anywhere as ${cue.touch}`,
          nextWall < setup.distance ? 'Hold to finish' : 'This tap is the finish',
        ];

  return (
    <View style={styles.face}>
      <Stack>
        <Stack across="centre" gap={0}>
          <AppText look="label" tint="quietOnFeature" numberOfLines={1} allowFontScaling={false}>
            {name}
          </AppText>
          <AppText look="label" tint="quietOnFeature" allowFontScaling={false} style={styles.event}>
            {`\u00a0· ${eventName(setup)}`}
          </AppText>
        </Stack>
        <WallTrack event={setup} reached={reached} />
      </Stack>
      <Stack gap={4}>
        <AppText look="title" tint="onFeature" style={styles.stroke} {...fixedSize}>
          {STROKE_NAMES[cue.stroke].full}
        </AppText>
        <Digits running={!!anchor && !stoppedBy} onOvertime={onOvertime} />
        <AppText look="label" tint="quietOnFeature" {...fixedSize}>
          {[lengthsUnderWay(setup, from, nextWall), best && `PB ${formatTime(best.totalMs)}`]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
        <AppText look="card" tint="onFeature" style={styles.note} {...fixedSize}>
          {anchor && !overtime && [cue.note, projected].filter(Boolean).join(' · ')}
        </AppText>
      </Stack>
      <LastSplit course={setup.course} best={best} />
      <Stack gap={4} style={styles.prompt}>
        <AppText look="card" tint="onFeature" align="center" maxFontSizeMultiplier={1.2}>
          {stoppedBy ? 'Stopped' : prompt}
        </AppText>
        <AppText look="detail" tint="quietOnFeature" align="center" maxFontSizeMultiplier={1.2}>
          {!stoppedBy && hint}
        </AppText>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, justifyContent: 'space-between', padding: measure.gutter, paddingBottom: 14 },
  event: { flexShrink: 0 },
  stroke: { fontFamily: typeface.accent, fontSize: 32, lineHeight: 42, letterSpacing: 0 },
  // Room is kept for lines that come and go, so that the digits never jump.
  note: { minHeight: 24 },
  prompt: { minHeight: 66, justifyContent: 'flex-end' },
});
