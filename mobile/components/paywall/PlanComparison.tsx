import { FREE_SWIMMER_LIMIT } from '@swim/domain/subscription';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { Icon } from '../core/Icon';
import { Stack } from '../core/Stack';

type Allowance = string | boolean;

const FEATURES: [name: string, free: Allowance, pro: Allowance][] = [
  ['Swimmers', String(FREE_SWIMMER_LIMIT), 'Any'],
  ['Stopwatch and PBs', true, true],
  ['Meets and reminders', true, true],
  ['Insights, goals and tips', false, true],
  ['Start, turn and finish scores', false, true],
  ['Athletic Passport', false, true],
  ['Weekly training plans', false, true],
  ['Scoreboard import', false, true],
  ['Sharing a swimmer', false, true],
];

function spoken(allowance: Allowance): string {
  if (typeof allowance === 'string') return allowance;
  return allowance ? 'included' : 'not included';
}

function Cell({ allowance }: { allowance: Allowance }): ReactElement {
  return (
    <View style={styles.cell}>
      {typeof allowance === 'string' ? (
        <AppText look="figure" maxFontSizeMultiplier={1.4}>
          {allowance}
        </AppText>
      ) : (
        <Icon name={allowance ? 'check' : 'minus'} size={18} tint={allowance ? 'text' : 'quiet'} />
      )}
    </View>
  );
}

export function PlanComparison(): ReactElement {
  return (
    <Card>
      <Stack across="centre" gap={4}>
        <AppText look="label" style={styles.feature}>
          No ads on either
        </AppText>
        {['Free', 'Pro'].map((plan) => (
          <View key={plan} style={styles.cell}>
            <AppText look="label" tint="text" maxFontSizeMultiplier={1.2}>
              {plan}
            </AppText>
          </View>
        ))}
      </Stack>
      {FEATURES.map(([name, free, pro]) => (
        <Stack
          key={name}
          accessible
          role="group"
          aria-label={`${name}. Free: ${spoken(free)}. Pro: ${spoken(pro)}.`}
          across="centre"
          gap={4}
        >
          <AppText style={styles.feature}>{name}</AppText>
          <Cell allowance={free} />
          <Cell allowance={pro} />
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  feature: { flex: 1 },
  cell: { width: 42, alignItems: 'center' },
});
