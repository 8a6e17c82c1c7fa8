import type { ReactElement } from 'react';

import { useSession } from '@/hooks/useSession';
import { deleteAccount } from '@/lib/api/account';
import { useAccountState } from '@/store/hooks';

import { ConfirmDialog } from '../core/ConfirmDialog';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { client, signOut } = useSession();
  const email = useAccountState((state) => state.account.email);
  return (
    <ConfirmDialog
      title="Delete your account?"
      body={`Every swimmer, swim, meet and share of ${email} is removed from the server and from this phone. It cannot be undone.`}
      confirmLabel="Delete everything"
      onConfirm={() => deleteAccount(client).then(() => signOut({ erase: true }))}
      onCancel={onClose}
    />
  );
}
