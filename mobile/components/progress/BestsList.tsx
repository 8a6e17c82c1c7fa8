import { useNavigation } from '@react-navigation/native';
import { eventName } from '@swim/domain/events';
import type { EventLog } from '@swim/domain/progress/eventLogs';
import type { Swim } from '@swim/domain/records/swim';
import { formatTime } from '@swim/domain/time/format';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { palette } from '@/theme';

import { AppText } from '../core/AppText';
import { Notice } from '../core/Notice';
import { RowCard } from '../core/RowCard';
import { circumstancesOf } from './swimWording';

/** The personal best of every event and course, of all time. */
export const BestsList = memo(function BestsList(props: { logs: EventLog<Swim>[] }): ReactElement {
  const navigation = useNavigation();
  const bests = props.logs.flatMap(({ key, best }) => (best ? [{ key, best }] : []));
  if (bests.length === 0) {
    return <Notice title="No bests yet" body="A best needs a legal, finished swim." />;
  }
  return (
    <RowCard>
      {bests.map(({ key, best }) => (
        <Pressable
          key={key}
          role="button"
          testID={`best-${key}`}
          onPress={() => navigation.navigate('SwimDetail', { swimId: best.id })}
          style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        >
          <View style={styles.line}>
            <AppText look="strong">{eventName(best)}</AppText>
            <AppText look="largeFigure" style={styles.time}>
              {formatTime(best.totalMs)}
            </AppText>
          </View>
          <AppText look="detail">{circumstancesOf(best)}</AppText>
        </Pressable>
      ))}
    </RowCard>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 10 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  time: { flexShrink: 0 },
  pressed: { backgroundColor: palette.inset },
});
