import { compareByDate, counts } from '@swim/domain/bests';
import { commonestFirst } from '@swim/domain/coaching/recent';
import { eventKey, eventName } from '@swim/domain/events';
import type { Swim } from '@swim/domain/records/swim';
import { formatTime } from '@swim/domain/time/format';
import { type ReactElement, useMemo, useState } from 'react';

import { shortDate } from '@/lib/dates';

import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { Dropdown } from '../core/Dropdown';
import { Labelled } from '../core/Labelled';
import { LapBars } from '../progress/LapBars';

/** Each event's latest swim with laps, the most swum event first. */
function latestWithLaps(swims: Swim[]): Swim[] {
  const lapped = swims.filter((swim) => counts(swim) && swim.splits.length > 1);
  return commonestFirst(lapped.sort(compareByDate).reverse(), eventKey).map(([latest]) => latest);
}

export function VelocitySection({ swims }: { swims: Swim[] }): ReactElement {
  const offered = useMemo(() => latestWithLaps(swims), [swims]);
  const [chosen, setChosen] = useState<string>();
  const swim = offered.find((latest) => eventKey(latest) === chosen) ?? offered[0];
  return (
    <Labelled label="Velocity per lap">
      {swim ? (
        <>
          <Dropdown
            bare
            label="Velocity of"
            choices={offered.map((latest) => ({
              value: eventKey(latest),
              label: eventName(latest),
            }))}
            value={eventKey(swim)}
            onChange={setChosen}
          />
          <LapBars swim={swim} show="velocity" />
          <AppText look="detail">
            Latest with splits · {shortDate(swim.swamAt)} · {formatTime(swim.totalMs)}
          </AppText>
        </>
      ) : (
        <Card>
          <AppText tint="quiet">Time a swim with splits to see the speed of each lap.</AppText>
        </Card>
      )}
    </Labelled>
  );
}
