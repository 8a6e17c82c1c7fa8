import { useNavigation } from '@react-navigation/native';
import { bestOf } from '@swim/domain/bests';
import { outcomeOf } from '@swim/domain/meets/outcome';
import { type Call, callTitle, dayOf, heatAndLane } from '@swim/domain/meets/programme';
import { dayName, namedClock } from '@swim/domain/meets/wallClock';
import { formatTime } from '@swim/domain/time/format';
import { type ReactElement, useState } from 'react';

import { useCaptureLinks } from '@/hooks/useCaptureLinks';
import { useTier } from '@/hooks/useTier';
import { useAccountDispatch, useAccountState } from '@/store/hooks';
import { deleteRecord } from '@/store/ledger/edits';
import { isOwnedBy, selectSwimsOf } from '@/store/selectors/records';
import { selectSquad } from '@/store/selectors/swimmers';

import { ActionButton } from '../core/ActionButton';
import { AppText } from '../core/AppText';
import { ConfirmDialog } from '../core/ConfirmDialog';
import { FormSheet } from '../core/FormSheet';
import { InfoRow } from '../core/InfoRow';
import { RowCard } from '../core/RowCard';
import { Stack } from '../core/Stack';
import { Tag } from '../core/Tag';

interface Props {
  call: Call;
  onEdit: () => void;
  onClose: () => void;
}

/** An event's facts, and all that this account may do with it. */
export function EntryActions({ call, onEdit, onClose }: Props): ReactElement {
  const { entry, meet, swimmer, result } = call;
  const navigation = useNavigation();
  const dispatch = useAccountDispatch();
  const { timeEntry, enterResult } = useCaptureLinks();
  const free = useTier() === 'free';
  const own = useAccountState((state) => isOwnedBy(meet, state.account.id));
  const timeable = useAccountState(selectSquad).includes(swimmer);
  const swims = useAccountState((state) => selectSwimsOf(state, swimmer.id));
  const [deleting, setDeleting] = useState(false);

  const best = bestOf(swims, { ...entry, course: meet.course });
  const outcome = result && outcomeOf(result, swims);
  const leaveFor = (go: () => void) => (): void => {
    onClose();
    go();
  };
  const facts = [
    [dayName(dayOf(call)), heatAndLane(entry)],
    [`Calling room at ${namedClock(entry.callingRoomAt, meet.timeZone)}`],
    [`Starts at ${namedClock(entry.startAt, meet.timeZone)}`],
    [best ? `PB ${formatTime(best.totalMs)}` : 'No PB yet', meet.course],
  ];

  return (
    <FormSheet title={callTitle(call)} onClose={onClose}>
      <AppText look="detail" tint="text">
        {facts.map((line) => line.filter(Boolean).join(' · ')).join('\n')}
      </AppText>
      {(result || timeable) && (
        <RowCard>
          {result && outcome && (
            <InfoRow
              arrow
              title="Open swim"
              details={[outcome.text, result.source === 'stopwatch' && 'Hand time']}
              trailing={outcome.wasBest && <Tag best>PB</Tag>}
              onPress={leaveFor(() => navigation.navigate('SwimDetail', { swimId: result.id }))}
            />
          )}
          {timeable && (
            <InfoRow
              title="Enter official time"
              onPress={leaveFor(() => enterResult(entry, meet))}
            />
          )}
          {timeable && (
            <InfoRow
              arrow
              title="Scoreboard import"
              trailing={free && <Tag>Pro</Tag>}
              onPress={leaveFor(() =>
                free
                  ? navigation.navigate('Paywall')
                  : navigation.navigate('ScoreboardImport', { meetEventId: entry.id }),
              )}
            />
          )}
        </RowCard>
      )}
      {!timeable && (
        <AppText look="small" tint="quiet">
          {own
            ? `${swimmer.name} is archived: reminders still come, but no time can be recorded.`
            : `${swimmer.name} is shared with you. Only the owner can record or edit.`}
        </AppText>
      )}
      {own && (
        <Stack across="centre">
          <ActionButton
            compact
            grow={1}
            look="outline"
            label="Edit"
            name="Edit event"
            onPress={onEdit}
          />
          <ActionButton
            compact
            grow={1}
            look="danger"
            label="Delete"
            name="Delete event"
            onPress={() => setDeleting(true)}
          />
        </Stack>
      )}
      {timeable && !result && (
        <ActionButton
          icon="watch"
          label="Time this race"
          onPress={leaveFor(() => timeEntry(entry, meet))}
        />
      )}
      {deleting && (
        <ConfirmDialog
          title={`Delete ${callTitle(call)}?`}
          body={result ? 'Its swim stays in Progress.' : 'Its reminder goes with it.'}
          confirmLabel="Delete"
          onConfirm={() => dispatch(deleteRecord('event', entry.id))}
          onCancel={() => setDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
