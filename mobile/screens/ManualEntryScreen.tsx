import { useNavigation } from '@react-navigation/native';
import { eventName } from '@swim/domain/events';
import { draftFromTyped, type TypedSwim } from '@swim/domain/review/manual';
import { readFinalTime } from '@swim/domain/time/parse';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { SetupFields } from '@/components/capture/SetupFields';
import { ActionButton } from '@/components/core/ActionButton';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { DateField } from '@/components/core/DateField';
import { GonePage } from '@/components/core/GonePage';
import { Page } from '@/components/core/Page';
import { ProblemText } from '@/components/core/ProblemText';
import { TimeField } from '@/components/core/TimeField';
import { TypedSplits } from '@/components/manual/TypedSplits';
import { useBack } from '@/hooks/useBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { localDay, moveToDay } from '@/lib/dates';
import { beginReview } from '@/store/captureFlow';
import { useAccountDispatch, useAccountState } from '@/store/hooks';
import { newId } from '@/store/ledger/edits';
import { selectSetup } from '@/store/selectors/capture';
import { selectRecord } from '@/store/selectors/records';

export function ManualEntryScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAccountDispatch();
  const back = useBack();
  const setup = useAccountState(selectSetup);
  const name = useAccountState((state) => selectRecord(state, 'swimmer', setup?.swimmerId)?.name);
  const startAt = useAccountState(
    (state) => selectRecord(state, 'event', setup?.meetEventId)?.startAt,
  );
  const [now] = useState(() => new Date().toISOString());
  const [typed, setTyped] = useState<TypedSwim>(() => ({
    id: newId(),
    swamAt: startAt && startAt < now ? startAt : now,
    finalTime: '',
    splits: {},
  }));
  const [submitted, setSubmitted] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const scroll = useRef<ScrollView>(null);

  useLeaveGuard(() => {
    const anyText = [typed.finalTime, ...Object.values(typed.splits)].some(Boolean);
    const ask = anyText && setup !== undefined && !leaving && navigation.isFocused();
    if (ask) setLeaving(true);
    return ask;
  });

  if (!setup) return <GonePage label="Manual entry" what="swimmer" />;
  const { draft, problems } = draftFromTyped(setup, typed);
  const shown = submitted ? problems : {};
  const change = (part: Partial<TypedSwim>): void => setTyped({ ...typed, ...part });
  const review = (): void => {
    setSubmitted(true);
    if (problems.finalTime) scroll.current?.scrollTo({ y: 0 });
    if (!draft) return;
    Keyboard.dismiss();
    dispatch(beginReview(draft));
    navigation.navigate('Review');
  };

  return (
    <Page
      label={`${name} · ${eventName(setup)}`}
      title="Type a time"
      leave={back}
      scrollRef={scroll}
      footer={
        <>
          <ProblemText>
            {submitted && !draft && !problems.finalTime ? 'Check the splits.' : undefined}
          </ProblemText>
          <ActionButton label="Review swim" onPress={review} />
        </>
      }
    >
      <TimeField
        label="Final time"
        autoFocus
        readAsTestID="time-read-as"
        value={typed.finalTime}
        reading={readFinalTime(typed.finalTime, setup.course)}
        problem={shown.finalTime}
        onChangeText={(finalTime) => change({ finalTime })}
        onSubmitEditing={review}
      />
      <SetupFields setup={setup} />
      <DateField
        label="Date"
        value={localDay(typed.swamAt)}
        maxDate={localDay(now)}
        onChange={(day) => change({ swamAt: moveToDay(typed.swamAt, day) })}
      />
      <TypedSplits
        setup={setup}
        splits={typed.splits}
        problems={shown}
        onChange={(splits) => change({ splits })}
      />
      {leaving && (
        <ConfirmDialog
          title="Discard this time?"
          body="What you typed has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={back.onPress}
          onCancel={() => setLeaving(false)}
        />
      )}
    </Page>
  );
}
