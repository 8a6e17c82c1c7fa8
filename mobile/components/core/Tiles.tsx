import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { measure, palette, radius } from '@/theme';

import { AppText } from './AppText';
import { Labelled, type LabelProps } from './Labelled';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface Props<Value> extends LabelProps {
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  figures?: boolean;
}

/** A short choice as equal tiles; the chosen one is inverted. */
export function Tiles<Value>(props: Props<Value>): ReactElement {
  const { choices, value, onChange, figures, ...label } = props;
  const mostInARow = useWindowDimensions().fontScale > 1 ? 4 : 5;
  const perRow = Math.ceil(choices.length / Math.ceil(choices.length / mostInARow));
  return (
    <Labelled {...label}>
      <View role="radiogroup" aria-label={label.label} style={styles.tiles}>
        {choices.map((choice) => {
          const chosen = choice.value === value;
          return (
            <View key={choice.label} style={[styles.cell, { width: `${99.9 / perRow}%` }]}>
              <Pressable
                role="radio"
                aria-label={choice.label}
                aria-checked={chosen}
                onPress={() => onChange(choice.value)}
                style={({ pressed }) => [
                  styles.tile,
                  pressed && styles.pressed,
                  chosen && styles.chosen,
                ]}
              >
                <AppText
                  look={figures ? 'figure' : 'strong'}
                  tint={chosen ? 'onFeature' : 'text'}
                  align="center"
                  maxFontSizeMultiplier={1.35}
                >
                  {choice.label}
                </AppText>
              </Pressable>
            </View>
          );
        })}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { padding: 3 },
  tile: {
    flexGrow: 1,
    minHeight: measure.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.controlBorder,
    borderRadius: radius.tile,
    backgroundColor: palette.card,
  },
  pressed: { backgroundColor: palette.inset },
  chosen: { backgroundColor: palette.feature, borderColor: palette.feature },
});
