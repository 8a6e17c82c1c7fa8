import type { Swim } from '@swim/domain/records/swim';
import type { Swimmer } from '@swim/domain/records/swimmer';
import type { RowOutcome, SheetKind } from '@swim/domain/scoreboard/outcomes';
import type { TypedRow } from '@swim/domain/scoreboard/rows';
import { formatTime } from '@swim/domain/time/format';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RowLink } from '@/hooks/useBoardImport';
import { measure, palette } from '@/theme';

import { ActionButton } from '../core/ActionButton';
import { AppText } from '../core/AppText';
import { Dropdown } from '../core/Dropdown';
import { Labelled } from '../core/Labelled';
import { ProblemText } from '../core/ProblemText';
import { Stack } from '../core/Stack';
import { TextField } from '../core/TextField';
import type { Choice } from '../core/Tiles';

interface Props {
  /** From 1. Lanes can repeat or be blank, so fields are named by this. */
  position: number;
  row: TypedRow;
  kind: SheetKind;
  squad: Swimmer[];
  link: RowLink | undefined;
  suggestion: Swimmer | undefined;
  onChange: (change: Partial<TypedRow>) => void;
}

const UNLINKED = { value: 'none', label: 'Not linked' };

const choiceOf = ({ id, name, birthYear }: Swimmer): Choice<string> & { detail: string } => ({
  value: id,
  label: name,
  detail: `Born ${birthYear}`,
});

const EARLIER: Record<Swim['source'], string> = {
  stopwatch: 'the hand time',
  manual: 'the typed time',
  ocr: 'the imported time',
};

function noteOn(outcome: Exclude<RowOutcome, { does: 'refuse' }>): string {
  if (outcome.does === 'nothing') return 'Not entered in this race, so no lane is set.';
  if (outcome.does === 'setLane') return `Sets lane ${outcome.entry.lane} on their event.`;
  const { swim, replaces } = outcome;
  const saves = `Saves ${formatTime(swim.totalMs)}${swim.disqualified ? ', still marked DQ' : ''}`;
  return replaces
    ? `${saves}, and replaces ${EARLIER[replaces.source]} ${formatTime(replaces.totalMs)}.`
    : `${saves}.`;
}

export function RowEditor(props: Props): ReactElement {
  const { position, row, kind, squad, link, suggestion, onChange } = props;
  const field = (
    key: 'lane' | 'name' | 'time',
    label: string,
  ): ComponentProps<typeof TextField> => ({
    label,
    'aria-label': `${label}, row ${position}`,
    value: row[key],
    autoCorrect: false,
    onChangeText: (text) => onChange({ [key]: text }),
  });
  return (
    <Stack testID="board-row" style={styles.row}>
      <Stack across="top">
        <TextField grow={1} figures inputMode="numeric" {...field('lane', 'Lane')} />
        <TextField grow={4} {...field('name', 'Name')} />
      </Stack>
      <Stack across="top">
        {kind === 'results' && (
          <TextField grow={4} figures inputMode="decimal" {...field('time', 'Time')} />
        )}
        <Labelled grow={5} label="Swimmer">
          <Dropdown
            bare
            label={`Swimmer, row ${position}`}
            choices={[UNLINKED, ...squad.map(choiceOf)]}
            value={link?.swimmer.id ?? UNLINKED.value}
            onChange={(id) => onChange({ swimmerId: id === UNLINKED.value ? undefined : id })}
          />
        </Labelled>
      </Stack>
      {link?.outcome.does === 'refuse' ? (
        <ProblemText>{link.outcome.problem}</ProblemText>
      ) : (
        link && (
          <AppText look="strong" tint={link.outcome.does === 'nothing' ? 'quiet' : 'text'}>
            {noteOn(link.outcome)}
          </AppText>
        )
      )}
      {suggestion && (
        <ActionButton
          compact
          look="outline"
          icon="link"
          label={`Link to ${suggestion.name}`}
          onPress={() => onChange({ swimmerId: suggestion.id })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: measure.section, borderTopWidth: 1, borderTopColor: palette.controlBorder },
});
