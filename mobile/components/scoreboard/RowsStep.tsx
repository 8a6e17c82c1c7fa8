import { BLANK_ROW, type TypedRow, withRowChanged } from '@swim/domain/scoreboard/rows';
import { type ReactElement, useState } from 'react';

import type { BoardImport } from '@/hooks/useBoardImport';
import { countOf } from '@/lib/wording';

import { ActionButton } from '../core/ActionButton';
import { AppText } from '../core/AppText';
import { EmptyState } from '../core/EmptyState';
import { DiscardRows } from './DiscardRows';
import { RowEditor } from './RowEditor';

export function RowsStep({ rows, board }: { rows: TypedRow[]; board: BoardImport }): ReactElement {
  const [discarding, setDiscarding] = useState(false);
  const startAgain = (): void => board.setRows(undefined);
  return (
    <>
      {rows.length === 0 ? (
        <EmptyState
          icon="search"
          title="No lanes were found"
          body="Try a closer, straighter photo, or add a row by hand."
        />
      ) : (
        <AppText tint="quiet">
          {countOf(rows.length, 'row')}. Only linked rows are saved, so check those against the{' '}
          {board.kind === 'results' ? 'board' : 'sheet'}.
        </AppText>
      )}
      {rows.map((row, index) => (
        <RowEditor
          key={index}
          position={index + 1}
          row={row}
          kind={board.kind}
          squad={board.squad}
          link={board.links[index]}
          suggestion={board.suggestions[index]}
          onChange={(change) => board.setRows(withRowChanged(rows, index, change))}
        />
      ))}
      <ActionButton
        look="outline"
        icon="plus"
        label="Add a row"
        onPress={() => board.setRows([...rows, BLANK_ROW])}
      />
      <ActionButton
        look="outline"
        icon="camera"
        label="Use another photo"
        onPress={rows.length === 0 ? startAgain : () => setDiscarding(true)}
      />
      {discarding && <DiscardRows onDiscard={startAgain} onKeep={() => setDiscarding(false)} />}
    </>
  );
}
