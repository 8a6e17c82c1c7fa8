import type { BoardRow } from '@swim/domain/api/replies';
import type { Swimmer } from '@swim/domain/records/swimmer';
import {
  entryIn,
  laneOutcome,
  type PhotographedRace,
  resultOutcome,
  type RowOutcome,
  type SheetKind,
} from '@swim/domain/scoreboard/outcomes';
import { suggestionsFor, type TypedRow, typedRowsOf } from '@swim/domain/scoreboard/rows';
import { useState } from 'react';

import { useAccountState, useAccountStore } from '@/store/hooks';
import { type Edit, newId, saveRecords } from '@/store/ledger/edits';
import { selectSwimsOf } from '@/store/selectors/records';
import { selectSquad } from '@/store/selectors/swimmers';
import type { AccountState } from '@/store/types';

import { type Attempt, useAttempt } from './useAttempt';

export interface RowLink {
  swimmer: Swimmer;
  outcome: RowOutcome;
}

export interface BoardImport {
  kind: SheetKind;
  setKind: (kind: SheetKind) => void;
  squad: Swimmer[];
  /** Undefined until a photo has been read. */
  rows?: TypedRow[];
  setRows: (rows: TypedRow[] | undefined) => void;
  receive: (rows: BoardRow[]) => void;
  /** By row. */
  links: (RowLink | undefined)[];
  suggestions: (Swimmer | undefined)[];
  confirm: Attempt<[]>;
  /** What Confirm did, once it has. */
  saved?: RowLink[];
}

/** Only a swimmer who can be timed is linked: never a shared or an archived one. */
function linkOf(
  state: AccountState,
  row: TypedRow,
  kind: SheetKind,
  race: PhotographedRace,
): RowLink | undefined {
  const swimmer = selectSquad(state).find(({ id }) => id === row.swimmerId);
  if (!swimmer) return undefined;
  if (kind === 'heatSheet') return { swimmer, outcome: laneOutcome(row, swimmer.id, race) };
  const importing = { swims: selectSwimsOf(state, swimmer.id), now: Date.now(), id: newId() };
  return { swimmer, outcome: resultOutcome(row, swimmer.id, race, importing) };
}

function editsOf({ swimmer, outcome }: RowLink): Edit[] {
  if (outcome.does === 'refuse') throw new Error(`${swimmer.name}: ${outcome.problem}`);
  if (outcome.does === 'saveSwim') return [{ kind: 'swim', record: outcome.swim }];
  return outcome.does === 'setLane' ? [{ kind: 'event', record: outcome.entry }] : [];
}

export function useBoardImport(race: PhotographedRace): BoardImport {
  const store = useAccountStore();
  const squad = useAccountState(selectSquad);
  // A result that syncs in while the rows are open changes what they replace.
  useAccountState((state) => state.ledger.shelves);
  const [kind, setKind] = useState<SheetKind>('results');
  const [rows, setRows] = useState<TypedRow[]>();
  const [saved, setSaved] = useState<RowLink[]>();
  const [tried, setTried] = useState<{ rows?: TypedRow[]; kind: SheetKind }>();
  const candidates = squad.map((swimmer) => ({
    ...swimmer,
    lane: entryIn(race, swimmer.id)?.lane,
  }));
  const links = (rows ?? []).map((row) => linkOf(store.getState(), row, kind, race));

  const confirm = useAttempt(async () => {
    setTried({ rows, kind });
    const linked = links.filter((link) => link !== undefined);
    const edits = linked.flatMap(editsOf);
    if (edits.length === 0) {
      throw new Error(
        `Link a row to ${kind === 'results' ? 'one of your swimmers' : 'a swimmer entered in this race'} first.`,
      );
    }
    await store.dispatch(saveRecords(...edits));
    setSaved(linked);
  });
  return {
    kind,
    setKind,
    squad,
    rows,
    setRows,
    receive: (recognised) => setRows(typedRowsOf(recognised, candidates)),
    links,
    suggestions: suggestionsFor(rows ?? [], candidates),
    // An edit answers the problem, so it goes.
    confirm:
      tried?.rows === rows && tried?.kind === kind ? confirm : { ...confirm, problem: undefined },
    saved,
  };
}
