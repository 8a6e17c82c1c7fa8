import type { Season } from '@swim/domain/progress/seasons';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { measure, palette, radius } from '@/theme';

import { AppText } from '../core/AppText';

interface Props {
  seasons: Season[];
  /** Undefined for all time. */
  value: Season | undefined;
  onChange: (season: Season | undefined) => void;
}

/** The choice of a season, on a dark card. */
export function SeasonPills({ seasons, value, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Season" style={styles.pills}>
      {[...seasons, undefined].map((season) => {
        const label = season?.label ?? 'All time';
        const chosen = season === value;
        return (
          <Pressable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            onPress={() => onChange(season)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <AppText
              look="small"
              tint={chosen ? 'text' : 'onFeature'}
              style={[styles.pill, chosen && styles.chosen]}
            >
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { minHeight: measure.target, justifyContent: 'center' },
  pill: {
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: palette.lineOnFeature,
    borderRadius: radius.button,
  },
  chosen: { borderColor: palette.card, backgroundColor: palette.card },
  pressed: { opacity: 0.6 },
});
