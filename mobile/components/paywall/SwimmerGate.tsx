import type { Swim } from '@swim/domain/records/swim';
import type { Swimmer } from '@swim/domain/records/swimmer';
import type { ComponentType, ReactElement } from 'react';

import { useBack } from '@/hooks/useBack';
import { useTier } from '@/hooks/useTier';
import { useAccountState } from '@/store/hooks';
import {
  isOwnedBy,
  selectRecord,
  selectSwimsOf,
  selectSwimsReady,
} from '@/store/selectors/records';

import { GonePage } from '../core/GonePage';
import { Page } from '../core/Page';
import { NoSwims } from '../progress/NoSwims';
import { ProOnly } from './ProOnly';

export interface SwimmerPageProps {
  swimmer: Swimmer;
  swims: Swim[];
}

interface Props {
  label: string;
  swimmerId: string;
  /** It opens for a shared swimmer too, on any plan. */
  forViewers?: boolean;
  page: ComponentType<SwimmerPageProps>;
}

/** Shows a Pro page about one swimmer for as long as the plan, the swimmer and the swims are there. */
export function SwimmerGate(props: Props): ReactElement {
  const { label, swimmerId, forViewers, page: SwimmerPage } = props;
  const back = useBack();
  const tier = useTier();
  const userId = useAccountState((state) => state.account.id);
  const swimmer = useAccountState((state) => selectRecord(state, 'swimmer', swimmerId));
  const swims = useAccountState((state) => selectSwimsOf(state, swimmerId));
  const ready = useAccountState(selectSwimsReady);
  const own = swimmer !== undefined && isOwnedBy(swimmer, userId);
  if (!swimmer || !(own || forViewers)) return <GonePage label={label} what="swimmer" />;
  if (tier === 'free' && own) return <ProOnly label={label} />;
  if (!ready) {
    return (
      <Page label={label} leave={back}>
        <NoSwims swimmer={swimmer} />
      </Page>
    );
  }
  return <SwimmerPage swimmer={swimmer} swims={swims} />;
}
