import type { ReactElement } from 'react';

import { useAccountDispatch, useAccountState } from '@/store/hooks';
import { preferencesChanged } from '@/store/slices/preferences';

import { AppText } from '../core/AppText';
import { FormSheet } from '../core/FormSheet';
import { Tiles } from '../core/Tiles';

export const UNIT_NAMES = { m: 'Metres', yd: 'Yards' } as const;

const CHOICES = (['m', 'yd'] as const).map((value) => ({ value, label: UNIT_NAMES[value] }));

export function UnitsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAccountDispatch();
  const current = useAccountState((state) => state.preferences.units);
  return (
    <FormSheet title="Units" onClose={onClose}>
      <Tiles
        label="Your usual pool"
        choices={CHOICES}
        value={current}
        onChange={(units) => {
          dispatch(preferencesChanged({ units }));
          onClose();
        }}
      />
      <AppText tint="quiet">
        Sets the course that new swims start with, and how pace is shown. Times are never converted.
      </AppText>
    </FormSheet>
  );
}
