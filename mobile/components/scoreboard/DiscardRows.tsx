import type { ReactElement } from 'react';

import { ConfirmDialog } from '../core/ConfirmDialog';

interface Props {
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardRows({ onDiscard, onKeep }: Props): ReactElement {
  return (
    <ConfirmDialog
      title="Discard these rows?"
      body="Nothing from this photo has been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
