import { useNavigation } from '@react-navigation/native';
import { FREE_SWIMMER_LIMIT } from '@swim/domain/subscription';
import type { ReactElement } from 'react';

import { ActionButton } from '../core/ActionButton';
import { Notice } from '../core/Notice';

/** Why nothing can be recorded after a downgrade. `withLink` leads to the Swimmers tab. */
export function LimitNotice({ withLink }: { withLink?: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <Notice
      icon="archive"
      title={`Free times up to ${FREE_SWIMMER_LIMIT} swimmers`}
      body="To record again, open the others and archive them, or go Pro. Archiving loses nothing and can be undone."
    >
      {withLink && (
        <ActionButton
          compact
          label="Choose who to archive"
          onPress={() => navigation.navigate('Tabs', { screen: 'Swimmers' }, { pop: true })}
        />
      )}
      <ActionButton
        compact
        look="outline"
        label="See Pro"
        onPress={() => navigation.navigate('Paywall')}
      />
    </Notice>
  );
}
