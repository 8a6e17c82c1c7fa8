import type { Swimmer } from '@swim/domain/records/swimmer';
import type { ReactElement } from 'react';

import { InfoRow } from '../core/InfoRow';
import { Monogram } from '../core/Monogram';
import { RowCard } from '../core/RowCard';
import { Tag } from '../core/Tag';

interface Props {
  swimmer: Swimmer;
  shared: boolean;
  onPress: () => void;
}

export function SwimmerRow({ swimmer, shared, onPress }: Props): ReactElement {
  return (
    <RowCard>
      <InfoRow
        title={swimmer.name}
        details={[swimmer.birthYear, swimmer.club]}
        leading={<Monogram name={swimmer.name} />}
        trailing={shared && <Tag>Shared</Tag>}
        onPress={onPress}
      />
    </RowCard>
  );
}
