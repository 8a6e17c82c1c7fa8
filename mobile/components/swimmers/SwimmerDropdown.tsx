import type { Swimmer } from '@swim/domain/records/swimmer';
import type { ReactElement } from 'react';

import { Dropdown } from '../core/Dropdown';

interface Props {
  swimmers: Swimmer[];
  value: string | undefined;
  onChange: (swimmerId: string) => void;
  problem?: string;
  bare?: boolean;
}

export function SwimmerDropdown({ swimmers, ...dropdown }: Props): ReactElement {
  const choices = swimmers.map(({ id, name, birthYear }) => ({
    value: id,
    label: name,
    detail: swimmers.some((other) => other.name === name && other.id !== id)
      ? `Born ${birthYear}`
      : undefined,
  }));
  return <Dropdown label="Swimmer" choices={choices} {...dropdown} />;
}
