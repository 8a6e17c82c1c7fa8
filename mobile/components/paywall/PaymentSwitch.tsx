import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { SimulatedPayment } from '@/services/billing/localBilling';
import { measure } from '@/theme';

import { AppText } from '../core/AppText';
import { Icon } from '../core/Icon';
import { Tiles } from '../core/Tiles';

interface Props {
  value: SimulatedPayment;
  onChange: (payment: SimulatedPayment) => void;
}

const LABEL = 'Simulated payment';
const PAYMENTS = [
  { value: 'success', label: 'Succeeds' },
  { value: 'cancel', label: 'Cancels' },
  { value: 'failure', label: 'Fails' },
] as const;

/** How the next purchase ends. Few need it, so it is a footnote until it is asked for. */
export function PaymentSwitch({ value, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  if (open) return <Tiles label={LABEL} choices={PAYMENTS} value={value} onChange={onChange} />;
  return (
    <Pressable
      role="button"
      aria-label={LABEL}
      onPress={() => setOpen(true)}
      style={({ pressed }) => [styles.note, pressed && styles.pressed]}
    >
      <AppText look="small" tint="quiet">
        {LABEL}
      </AppText>
      <Icon name="chevron-down" size={14} tint="quiet" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  note: {
    minHeight: measure.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  pressed: { opacity: 0.7 },
});
