import type { Problems } from '@swim/domain/records/fields';
import type { Performance, Split } from '@swim/domain/records/swim';
import { type Draft, freeWalls } from '@swim/domain/review/draft';
import { lapNotes } from '@swim/domain/review/notes';
import { type ReactElement, useState } from 'react';

import { ActionButton } from '../core/ActionButton';
import { Labelled } from '../core/Labelled';
import { SplitSheet } from './SplitSheet';
import { SplitsTable } from './SplitsTable';

interface Props {
  draft: Draft;
  best: Performance | undefined;
  problems: Problems;
  onChange: (draft: Draft) => void;
}

export function SplitsEditor({ draft, best, problems, onChange }: Props): ReactElement {
  const [sheet, setSheet] = useState<{ split?: Split }>();
  // Until it is known which walls the taps belong to, their pace means nothing.
  const placed = draft.asking !== 'finish';
  const notes = placed ? lapNotes(draft) : [];
  return (
    <Labelled label="Splits" aside="Tap one to edit">
      <SplitsTable
        swim={draft}
        best={placed ? best : undefined}
        testID={draft.splits.length > 0 ? 'review-split' : undefined}
        extras={(split, index) => ({
          problem: problems[`splits.${index}`],
          note: notes[index],
          onEdit: () => setSheet({ split }),
        })}
      />
      {freeWalls(draft).length > 0 && (
        <ActionButton
          compact
          look="outline"
          icon="plus"
          label="Add a split"
          onPress={() => setSheet({})}
        />
      )}
      {sheet && (
        <SplitSheet
          draft={draft}
          split={sheet.split}
          onChange={onChange}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Labelled>
  );
}
