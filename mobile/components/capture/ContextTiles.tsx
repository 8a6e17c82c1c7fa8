import type { Swim } from '@swim/domain/records/swim';
import type { ReactElement } from 'react';

import { Tiles } from '../core/Tiles';

interface Props {
  value: Swim['context'];
  onChange: (context: Swim['context']) => void;
}

const CHOICES = [
  { value: 'training', label: 'Training' },
  { value: 'meet', label: 'Meet event' },
] as const;

export function ContextTiles(props: Props): ReactElement {
  return <Tiles label="Context" choices={CHOICES} {...props} />;
}
