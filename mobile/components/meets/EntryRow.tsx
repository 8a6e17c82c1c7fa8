import { outcomeOf } from '@swim/domain/meets/outcome';
import { type Call, callTitle, heatAndLane, remindAt, stageOf } from '@swim/domain/meets/programme';
import { wallTime } from '@swim/domain/meets/wallClock';
import { type ReactElement, useMemo } from 'react';

import { useAccountState } from '@/store/hooks';
import { selectSwimsOf } from '@/store/selectors/records';

import { InfoRow } from '../core/InfoRow';
import { RowCard } from '../core/RowCard';
import { Tag } from '../core/Tag';
import { Stamp } from './Stamp';

interface Props {
  call: Call;
  now: number;
  onPress: () => void;
}

export function EntryRow({ call, now, onPress }: Props): ReactElement {
  const { entry, meet, result } = call;
  const swims = useAccountState((state) => selectSwimsOf(state, entry.swimmerId));
  const outcome = useMemo(() => result && outcomeOf(result, swims), [result, swims]);
  const clock = (instant: string | number): string => wallTime(instant, meet.timeZone).clock;
  const stage = stageOf(call, now);
  const status = {
    waiting: `Remind ${clock(remindAt(call))}`,
    go: 'Go now',
    called: 'Called',
    over: 'No result',
  }[stage];
  const plan = `Starts ${clock(entry.startAt)} · ${status}\n${heatAndLane(entry)}`.trim();
  return (
    <RowCard>
      <InfoRow
        testID="meet-event"
        title={callTitle(call)}
        details={[outcome?.text ?? plan, result?.source === 'stopwatch' && 'Hand time']}
        leading={<Stamp label="Call" figure={clock(entry.callingRoomAt)} urgent={stage === 'go'} />}
        trailing={outcome?.wasBest ? <Tag best>PB</Tag> : undefined}
        onPress={onPress}
      />
    </RowCard>
  );
}
