import { type Problems, problemsOf, typedWhole } from '@swim/domain/records/fields';
import { type Swimmer, swimmerSchema } from '@swim/domain/records/swimmer';
import { type ReactElement, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useAttempt } from '@/hooks/useAttempt';
import { useAccountDispatch } from '@/store/hooks';
import { newId, saveRecords } from '@/store/ledger/edits';

import { ActionButton } from '../core/ActionButton';
import { FormSheet } from '../core/FormSheet';
import { ProblemText } from '../core/ProblemText';
import { Stack } from '../core/Stack';
import { TextField } from '../core/TextField';
import { Tiles } from '../core/Tiles';
import { SwimmerActions } from './SwimmerActions';

interface Props {
  /** Absent for a new swimmer. */
  swimmer?: Swimmer;
  onClose: () => void;
}

const CATEGORY_CHOICES = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'open', label: 'Open' },
] as const;

export function SwimmerSheet({ swimmer, onClose }: Props): ReactElement {
  const dispatch = useAccountDispatch();
  const [initial] = useState(() => ({
    id: swimmer?.id ?? newId(),
    name: swimmer?.name ?? '',
    birthYear: String(swimmer?.birthYear ?? ''),
    category: swimmer?.category ?? 'open',
    club: swimmer?.club ?? '',
  }));
  const [typed, setTyped] = useState(initial);
  const [problems, setProblems] = useState<Problems>({});
  const unsaved = !shallowEqual(typed, initial);

  const save = useAttempt(async () => {
    const parsed = swimmerSchema.safeParse({
      ...swimmer,
      ...typed,
      birthYear: typedWhole(typed.birthYear),
      updatedAt: new Date().toISOString(),
    });
    setProblems(problemsOf(parsed.error));
    if (!parsed.success) return;
    await dispatch(saveRecords({ kind: 'swimmer', record: parsed.data }));
    onClose();
  });
  const field = (key: 'name' | 'birthYear' | 'club'): Partial<Parameters<typeof TextField>[0]> => ({
    value: typed[key],
    problem: problems[key],
    onChangeText: (text) => setTyped((now) => ({ ...now, [key]: text })),
    onSubmitEditing: save.run,
  });

  return (
    <FormSheet title={swimmer ? 'Edit swimmer' : 'New swimmer'} unsaved={unsaved} onClose={onClose}>
      <TextField label="Name" autoCapitalize="words" autoCorrect={false} {...field('name')} />
      <Stack across="top">
        <TextField
          label="Birth year"
          grow={2}
          figures
          inputMode="numeric"
          {...field('birthYear')}
        />
        <TextField label="Club" grow={3} placeholder="Optional" {...field('club')} />
      </Stack>
      <Tiles
        label="Category"
        choices={CATEGORY_CHOICES}
        value={typed.category}
        onChange={(category) => setTyped({ ...typed, category })}
      />
      <ProblemText>{save.problem}</ProblemText>
      <ActionButton label="Save swimmer" busy={save.busy} onPress={save.run} />
      {swimmer && !unsaved && <SwimmerActions swimmer={swimmer} onDone={onClose} />}
    </FormSheet>
  );
}
