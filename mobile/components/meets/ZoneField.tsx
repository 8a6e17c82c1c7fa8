import { wallTime, zoneCity } from '@swim/domain/meets/wallClock';
import { searchZones } from '@swim/domain/meets/zoneSearch';
import { type ReactElement, useState } from 'react';

import { phoneZone } from '@/lib/device/timeZone';

import { AppText } from '../core/AppText';
import { Icon } from '../core/Icon';
import { InfoRow } from '../core/InfoRow';
import { Labelled } from '../core/Labelled';
import { RowCard } from '../core/RowCard';
import { TextField } from '../core/TextField';

interface Props {
  value: string;
  problem?: string;
  onChange: (zone: string) => void;
}

export function ZoneField({ value, problem, onChange }: Props): ReactElement {
  const [search, setSearch] = useState<string>();
  const [now] = useState(() => Date.now());
  const matches = search?.trim() ? searchZones(search) : [phoneZone()];
  const describe = (zone: string): { title: string; details: string[] } => ({
    title: `${zoneCity(zone)} time`,
    details: [`${wallTime(now, zone).clock} now`, zone === phoneZone() ? 'This phone’s' : zone],
  });
  const choose = (zone: string): void => {
    setSearch(undefined);
    onChange(zone);
  };
  return (
    <Labelled label="Time zone" problem={problem}>
      <RowCard>
        <InfoRow
          testID="time-zone"
          {...describe(value)}
          trailing={<Icon name={search === undefined ? 'chevron-down' : 'chevron-up'} />}
          onPress={() => setSearch(search === undefined ? '' : undefined)}
        />
      </RowCard>
      {search !== undefined && (
        <TextField
          label="Find a time zone"
          placeholder="A large city, like Chicago"
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        >
          {matches.length === 0 ? (
            <AppText look="small" tint="quiet">
              No zone has that name. Try the capital, or the largest city nearby.
            </AppText>
          ) : (
            <RowCard>
              {matches.map((zone) => (
                <InfoRow key={zone} {...describe(zone)} onPress={() => choose(zone)} />
              ))}
            </RowCard>
          )}
        </TextField>
      )}
    </Labelled>
  );
}
