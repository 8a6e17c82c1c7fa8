import type { Draft } from '@swim/domain/review/draft';
import { type ReactElement, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { StorageNotice } from '@/components/capture/StorageNotice';
import { ActionButton } from '@/components/core/ActionButton';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { Page } from '@/components/core/Page';
import { ProblemText } from '@/components/core/ProblemText';
import { Stack } from '@/components/core/Stack';
import { AnalysisCard } from '@/components/progress/AnalysisCard';
import { DraftDetails } from '@/components/review/DraftDetails';
import { DraftQuestion } from '@/components/review/DraftQuestion';
import { ReadOutCards } from '@/components/review/ReadOutCards';
import { ResultCard } from '@/components/review/ResultCard';
import { SplitsEditor } from '@/components/review/SplitsEditor';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRaceClock } from '@/hooks/useRaceClock';
import { useReview } from '@/hooks/useReview';
import { useAccountState, useAccountStore } from '@/store/hooks';
import { selectBest } from '@/store/selectors/capture';
import { selectRecord } from '@/store/selectors/records';
import { captureEnded } from '@/store/slices/capture';

const SPLITS_AT_A_GLANCE = 4;

export function ReviewScreen(): ReactElement | null {
  const draft = useAccountState((state) => state.capture.draft);
  useRaceClock();
  return draft ? <DraftReview draft={draft} /> : null;
}

function DraftReview({ draft }: { draft: Draft }): ReactElement {
  const store = useAccountStore();
  const { problems, earlier, blocked, change, save, discard, resumeWatch } = useReview(draft);
  const best = useAccountState((state) => selectBest(state, draft));
  const unchanged = useAccountState((state) => selectRecord(state, 'swim', draft.id) === draft);
  const [discarding, setDiscarding] = useState(false);
  const [refused, setRefused] = useState(false);
  const scroll = useRef<ScrollView>(null);

  const close = (): void => (unchanged ? discard() : setDiscarding(true));
  useLeaveGuard(() => {
    if (unchanged) store.dispatch(captureEnded());
    const unsaved = store.getState().capture.draft !== undefined;
    if (unsaved) setDiscarding(true);
    return unsaved;
  });
  const trySave = (): void => {
    setRefused(blocked);
    if (blocked) scroll.current?.scrollTo({ y: 0 });
    else save.run();
  };

  const readOut = !blocked && <ReadOutCards swim={draft} best={best} />;
  const summaryFirst = draft.splits.length > SPLITS_AT_A_GLANCE && !draft.asking;

  return (
    <Page
      label={draft.updatedAt ? 'Edit swim' : 'Review swim'}
      leave={{ icon: 'x', label: 'Close review', onPress: close }}
      scrollRef={scroll}
      footer={
        <>
          <ProblemText>
            {refused && blocked ? 'Not saved yet: see above.' : save.problem}
          </ProblemText>
          <Stack across="top" gap={8}>
            {resumeWatch && (
              <ActionButton look="outline" grow={1.1} label="Resume watch" onPress={resumeWatch} />
            )}
            <ActionButton grow={1} label="Save swim" busy={save.busy} onPress={trySave} />
          </Stack>
        </>
      }
    >
      <StorageNotice />
      <ResultCard swim={draft} undecided={blocked} />
      <ProblemText>{problems.totalMs ?? problems.distance ?? problems.swamAt}</ProblemText>
      <DraftQuestion draft={draft} earlier={earlier} onChange={change} />
      {summaryFirst && readOut}
      <SplitsEditor draft={draft} best={best} problems={problems} onChange={change} />
      {!summaryFirst && readOut}
      {!blocked && <AnalysisCard swim={draft} />}
      <DraftDetails draft={draft} onChange={change} />
      {discarding && (
        <ConfirmDialog
          title={draft.updatedAt ? 'Discard your changes?' : 'Discard this swim?'}
          body={draft.updatedAt ? 'The swim stays as it was.' : 'It has not been saved.'}
          confirmLabel="Discard"
          cancelLabel="Keep reviewing"
          onConfirm={discard}
          onCancel={() => setDiscarding(false)}
        />
      )}
    </Page>
  );
}
