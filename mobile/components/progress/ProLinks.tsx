import { useNavigation } from '@react-navigation/native';
import type { Swimmer } from '@swim/domain/records/swimmer';
import type { ReactElement } from 'react';

import { useTier } from '@/hooks/useTier';
import { useAccountState } from '@/store/hooks';
import { isOwnedBy } from '@/store/selectors/records';

import { Icon } from '../core/Icon';
import { InfoRow } from '../core/InfoRow';
import { RowCard } from '../core/RowCard';
import { Tag } from '../core/Tag';

const LINKS = [
  { screen: 'Insights', title: 'Insights', detail: 'Trends, goals, tips', icon: 'activity' },
  { screen: 'Passport', title: 'Passport', detail: 'Bests on one card', icon: 'award' },
  { screen: 'TrainingPlan', title: 'Training plan', detail: 'This week’s sets', icon: 'list' },
] as const;

/** A viewer gets a shared swimmer's Passport on any plan, and nothing else. */
export function ProLinks({ swimmer }: { swimmer: Swimmer }): ReactElement {
  const navigation = useNavigation();
  const own = useAccountState((state) => isOwnedBy(swimmer, state.account.id));
  const locked = useTier() === 'free' && own;
  return (
    <RowCard>
      {LINKS.filter(({ screen }) => own || screen === 'Passport').map(
        ({ screen, title, detail, icon }) => (
          <InfoRow
            key={screen}
            title={title}
            details={[detail]}
            leading={<Icon name={icon} />}
            trailing={locked ? <Tag>Pro</Tag> : undefined}
            onPress={() =>
              locked
                ? navigation.navigate('Paywall')
                : navigation.navigate(screen, { swimmerId: swimmer.id })
            }
          />
        ),
      )}
    </RowCard>
  );
}
