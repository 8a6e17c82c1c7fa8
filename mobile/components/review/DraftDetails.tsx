import { eventName } from '@swim/domain/events';
import type { Draft } from '@swim/domain/review/draft';
import { type ReactElement, useState } from 'react';

import { shortDate } from '@/lib/dates';

import { InfoRow } from '../core/InfoRow';
import { RowCard } from '../core/RowCard';
import { Tiles } from '../core/Tiles';
import { DetailsSheet } from './DetailsSheet';

interface Props {
  draft: Draft;
  onChange: (draft: Draft) => void;
}

const RULINGS = [
  { value: false, label: 'Legal' },
  { value: true, label: 'Disqualified' },
];

export function DraftDetails({ draft, onChange }: Props): ReactElement {
  const [correcting, setCorrecting] = useState(false);
  const context = draft.context === 'meet' ? 'Meet' : 'Training';
  return (
    <>
      <RowCard>
        <InfoRow
          title="Change swimmer or event"
          details={[eventName(draft), context, shortDate(draft.swamAt)]}
          onPress={() => setCorrecting(true)}
        />
      </RowCard>
      <Tiles
        label="Ruling"
        choices={RULINGS}
        value={draft.disqualified ?? false}
        onChange={(disqualified) => onChange({ ...draft, disqualified })}
      />
      {correcting && <DetailsSheet draft={draft} onClose={() => setCorrecting(false)} />}
    </>
  );
}
