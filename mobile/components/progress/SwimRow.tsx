import type { Swim } from '@swim/domain/records/swim';
import { formatTime } from '@swim/domain/time/format';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useAccountState } from '@/store/hooks';
import { selectSwimFlagged } from '@/store/selectors/sync';
import { measure, palette, radius } from '@/theme';

import { AppText } from '../core/AppText';
import { Icon } from '../core/Icon';
import { Stack } from '../core/Stack';
import { Tag } from '../core/Tag';
import { circumstancesOf, voidTagOf } from './swimWording';

interface Props {
  swim: Swim;
  best: boolean;
  bestOnTheDay: boolean;
  onPress: (swim: Swim) => void;
}

/** One swim in a list of an event's swims. */
export function SwimRow({ swim, best, bestOnTheDay, onPress }: Props): ReactElement {
  const flagged = useAccountState((state) => selectSwimFlagged(state, swim.id));
  const voidTag = voidTagOf(swim);
  return (
    <Pressable
      role="button"
      testID="swim-row"
      onPress={() => onPress(swim)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Stack grow={1} gap={0}>
        <View style={styles.line}>
          <AppText look="largeFigure" tint={voidTag ? 'quiet' : 'text'}>
            {formatTime(swim.totalMs)}
          </AppText>
          {best ? <Tag best>PB</Tag> : bestOnTheDay && <Tag>Was PB</Tag>}
          {voidTag && <Tag>{voidTag}</Tag>}
        </View>
        <AppText look="detail">{circumstancesOf(swim)}</AppText>
        {flagged && (
          <AppText look="small" tint="slower">
            Sync conflict · Needs your decision
          </AppText>
        )}
      </Stack>
      <Icon name="arrow-right" size={18} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: measure.row,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  pressed: { backgroundColor: palette.inset },
});
