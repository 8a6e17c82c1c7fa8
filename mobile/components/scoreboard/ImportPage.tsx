import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { eventName } from '@swim/domain/events';
import { eventOfRace, type PhotographedRace } from '@swim/domain/scoreboard/outcomes';
import { type ReactElement, useState } from 'react';

import { useBack } from '@/hooks/useBack';
import { useBoardImport } from '@/hooks/useBoardImport';
import { useBoardPhoto } from '@/hooks/useBoardPhoto';
import { useTier } from '@/hooks/useTier';

import { ActionButton } from '../core/ActionButton';
import { Page } from '../core/Page';
import { ProblemText } from '../core/ProblemText';
import { RowCard } from '../core/RowCard';
import { Tiles } from '../core/Tiles';
import { ProOnly } from '../paywall/ProOnly';
import { DiscardRows } from './DiscardRows';
import { LinkTally } from './LinkTally';
import { PhotoStep } from './PhotoStep';
import { RowsStep } from './RowsStep';
import { SavedRow } from './SavedRow';

const KINDS = [
  { value: 'results', label: 'Results' },
  { value: 'heatSheet', label: 'Heat sheet' },
] as const;

export function ImportPage({ race }: { race: PhotographedRace }): ReactElement {
  const navigation = useNavigation();
  const back = useBack();
  // Checked here, below the rows' state, so that they outlast a lapse and the purchase after it.
  const locked = useTier() === 'free';
  const board = useBoardImport(race);
  const photo = useBoardPhoto(board.receive);
  const { rows, saved, confirm } = board;
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(!locked && !saved && !!rows?.length, ({ data }) => setLeaving(data.action));
  const label = eventName(eventOfRace(race));

  if (saved) {
    return (
      <Page label={label} title={board.kind === 'results' ? 'Results saved' : 'Lanes set'}>
        <RowCard>
          {saved.map((link) => (
            <SavedRow key={link.swimmer.id} {...link} />
          ))}
        </RowCard>
        {/* Not in the footer, where a second tap on Confirm would land on it. */}
        <ActionButton label="Done" onPress={back.onPress} />
      </Page>
    );
  }
  if (locked) return <ProOnly label="Scoreboard import" />;

  const footer = rows ? (
    rows.length > 0 && (
      <>
        <ProblemText>{confirm.problem}</ProblemText>
        {!confirm.problem && <LinkTally board={board} />}
        <ActionButton label="Confirm" busy={confirm.busy} onPress={confirm.run} />
      </>
    )
  ) : (
    <>
      <ActionButton
        look={photo.cameraDenied ? 'main' : 'outline'}
        icon="image"
        label="Choose from library"
        disabled={photo.reading}
        onPress={photo.choose}
      />
      <ActionButton
        look={photo.cameraDenied ? 'outline' : 'main'}
        icon="camera"
        label="Take photo"
        disabled={photo.reading}
        onPress={photo.take}
      />
    </>
  );
  return (
    <Page label={label} title="Import lanes" leave={back} footer={footer}>
      <Tiles label="The photo shows" choices={KINDS} value={board.kind} onChange={board.setKind} />
      {rows ? <RowsStep rows={rows} board={board} /> : <PhotoStep photo={photo} />}
      {leaving && (
        <DiscardRows
          onDiscard={() => navigation.dispatch(leaving)}
          onKeep={() => setLeaving(undefined)}
        />
      )}
    </Page>
  );
}
