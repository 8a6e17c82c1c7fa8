import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { measure, palette } from '@/theme';

import { AppText } from './AppText';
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
  const look = useWindowDimensions().width < NARROW_WINDOW ? 'detail' : 'figure';
  const [labelHeading = '', ...cellHeadings] = headings;
  const shareOf = (heading: string, texts: string[]): { flex: number } => ({
    flex: Math.max(heading.length, ...texts.map((text) => text.length)) + 1,
  });
  const labelShare = shareOf(
    labelHeading,
    rows.map(({ label }) => label),
  );
  const shares = cellHeadings.map((heading, column) =>
    shareOf(
      heading,
      rows.map(({ cells }) => cells[column]?.text ?? ''),
    ),
  );
  const body = ({ label, cells, problem, note }: FigureRow): ReactElement => (
    <>
      <View style={styles.cells}>
        <AppText look="strong" maxFontSizeMultiplier={1.2} style={labelShare}>
          {label}
        </AppText>
        {cells.map(({ text, tone, testID }, column) => (
          <AppText
            key={column}
            look={look}
            tint={tone ?? 'text'}
            align="right"
            testID={testID}
            maxFontSizeMultiplier={1.2}
            style={shares[column]}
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
      <View style={[styles.cells, styles.headings]}>
        {headings.map((heading, column) => (
          <AppText
            key={column}
            look="label"
            align={column > 0 ? 'right' : undefined}
            maxFontSizeMultiplier={1.2}
            style={[styles.heading, shares[column - 1] ?? labelShare]}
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
            onPress={row.onEdit}
            style={({ pressed }) => [styles.row, pressed && styles.pressed]}
          >
            {body(row)}
          </Pressable>
        ) : (
          <View key={index} style={styles.row}>
            {body(row)}
          </View>
        ),
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', alignItems: 'center' },
  headings: { paddingHorizontal: 16, paddingTop: 14, paddingBottom: 6 },
  heading: { letterSpacing: 0.5 },
  row: {
    minHeight: measure.target,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  pressed: { backgroundColor: palette.inset },
});
