import { useNavigation } from '@react-navigation/native';
import type { Swimmer } from '@swim/domain/records/swimmer';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTier } from '@/hooks/useTier';
import { useAccountState } from '@/store/hooks';
import { isOwnedBy } from '@/store/selectors/records';
import { measure, palette, radius } from '@/theme';

import { AppText } from '../core/AppText';
import { Icon } from '../core/Icon';

const LINKS = [
  { screen: 'Insights', title: 'Insights', icon: 'activity' },
  { screen: 'Passport', title: 'Passport', icon: 'award' },
  { screen: 'TrainingPlan', title: 'Training plan', icon: 'list' },
] as const;

/** A viewer gets a shared swimmer's Passport on any plan, and nothing else. */
export function ProLinks({ swimmer }: { swimmer: Swimmer }): ReactElement {
  const navigation = useNavigation();
  const own = useAccountState((state) => isOwnedBy(swimmer, state.account.id));
  const locked = useTier() === 'free' && own;
  const links = LINKS.filter(({ screen }) => own || screen === 'Passport');
  return (
    <View style={styles.links}>
      {links.map(({ screen, title, icon }) => (
        <Pressable
          key={screen}
          role="button"
          aria-label={title}
          accessibilityHint={locked ? 'Needs Pro' : undefined}
          onPress={() =>
            locked
              ? navigation.navigate('Paywall')
              : navigation.navigate(screen, { swimmerId: swimmer.id })
          }
          style={({ pressed }) => [styles.link, pressed && styles.pressed]}
        >
          <Icon name={locked ? 'lock' : icon} size={15} tint={locked ? 'quiet' : 'text'} />
          <AppText look="small" align="center" maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', gap: 6 },
  link: {
    flex: 1,
    minHeight: measure.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: radius.input,
    backgroundColor: palette.inset,
  },
  pressed: { backgroundColor: palette.controlBorder },
});
