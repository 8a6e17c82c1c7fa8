import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FIGURE_WIDTH, lettering, measure, palette } from '@/theme';

import { AppText } from './AppText';
import { shielded } from './BounceShield';
import { ProblemText } from './ProblemText';
import { RowCard } from './RowCard';

export interface FigureRow {
  label: string;
  cells: { text: string; tone?: 'faster' | 'slower'; testID?: string }[];
  /** Under the row. A problem blocks saving; a note does not. */
  problem?: string;
  note?: string;
  onEdit?: () => void;
}

interface Props {
  /** The first heads the labels. */
  headings: string[];
  rows: FigureRow[];
}

const NARROW_WINDOW = 360;

function editLabel({ label, cells, problem, note }: FigureRow): string {
  return ['Edit', label, ...cells.map(({ text }) => text), problem, note].filter(Boolean).join(' ');
}

/** A card of times in right-aligned columns, each as wide as its longest figure needs. */
export function FigureTable({ headings, rows }: Props): ReactElement {
  const narrow = useWindowDimensions().width < NARROW_WINDOW;
  const fontSize = narrow ? 12 : lettering.figure.fontSize;
  const inset = { paddingHorizontal: narrow ? 10 : 16 };
  const widths = headings.slice(1).map((heading, column) => {
    const longest = Math.max(
      heading.length,
      ...rows.map(({ cells }) => cells[column]?.text.length ?? 0),
    );
    return {
      flexBasis: Math.ceil((longest + 1) * fontSize * FIGURE_WIDTH),
      flexGrow: 1,
      flexShrink: 0,
    };
  });
  const body = ({ label, cells, problem, note }: FigureRow): ReactElement => (
    <>
      <View style={styles.cells}>
        <AppText look="strong" maxFontSizeMultiplier={1.2} style={styles.label}>
          {label}
        </AppText>
        {cells.map(({ text, tone, testID }, column) => (
          <AppText
            key={column}
            look="figure"
            tint={tone ?? 'text'}
            align="right"
            testID={testID}
            maxFontSizeMultiplier={1.1}
            style={[{ fontSize }, widths[column]]}
          >
            {text}
          </AppText>
        ))}
      </View>
      <ProblemText>{problem}</ProblemText>
      {note ? (
        <AppText look="small" tint="quiet">
          {note}
        </AppText>
      ) : null}
    </>
  );
  return (
    <RowCard>
      <View style={[styles.cells, styles.headings, inset]}>
        {headings.map((heading, column) => (
          <AppText
            key={column}
            look="label"
            align={column > 0 ? 'right' : undefined}
            maxFontSizeMultiplier={1}
            style={[styles.heading, widths[column - 1] ?? styles.label]}
          >
            {heading}
          </AppText>
        ))}
      </View>
      {rows.map((row, index) =>
        row.onEdit ? (
          <Pressable
            key={index}
            role="button"
            aria-label={editLabel(row)}
            onPress={shielded(row.onEdit)}
            style={({ pressed }) => [styles.row, inset, pressed && styles.pressed]}
          >
            {body(row)}
          </Pressable>
        ) : (
          <View key={index} style={[styles.row, inset]}>
            {body(row)}
          </View>
        ),
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', alignItems: 'center' },
  label: { flexBasis: 84, flexGrow: 1 },
  headings: { paddingTop: 14, paddingBottom: 6 },
  heading: { letterSpacing: 0.5 },
  row: {
    minHeight: measure.target,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
  },
  pressed: { backgroundColor: palette.inset },
});
