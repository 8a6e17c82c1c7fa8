import { type Verdict, verdictOn } from '@swim/domain/bests';
import { eventName } from '@swim/domain/events';
import type { Draft } from '@swim/domain/review/draft';
import { formatGap, formatTime } from '@swim/domain/time/format';
import type { ReactElement } from 'react';

import { useAccountState } from '@/store/hooks';
import { selectBest } from '@/store/selectors/capture';
import { selectRecord, selectSwimsReady } from '@/store/selectors/records';

import { AppText } from '../core/AppText';
import { Card } from '../core/Card';
import { Headline } from '../core/Headline';
import { Icon } from '../core/Icon';
import { Stack } from '../core/Stack';

interface Props {
  swim: Draft;
  /** Something must be answered or mended before the time can be judged. */
  undecided?: boolean;
  saved?: boolean;
}

const HEADLINES: Record<Exclude<Verdict['outcome'], 'void'>, string> = {
  first: 'First time',
  best: 'New personal best',
  equal: 'Equals PB',
  slower: 'Final time',
};

/** The time and how it stands against the personal best; gold when it is one. */
export function ResultCard({ swim, undecided, saved }: Props): ReactElement {
  const name = useAccountState((state) => selectRecord(state, 'swimmer', swim.swimmerId)?.name);
  const rival = useAccountState((state) => selectBest(state, swim));
  const judged = useAccountState(selectSwimsReady) && !undecided;
  const { outcome, gapMs }: Partial<Verdict> = judged ? verdictOn(swim, rival) : {};
  const isBest = outcome === 'first' || outcome === 'best';
  const [tint, quiet] = isBest
    ? (['text', 'text'] as const)
    : (['onFeature', 'quietOnFeature'] as const);
  const notCounted = swim.unfinished ? 'Stopped early' : 'Disqualified';
  const footnote = [
    saved && 'Saved',
    outcome === 'first' && 'A personal best to beat',
    outcome === 'void' && 'Never counts as a best',
    gapMs !== undefined && rival && `${isBest ? 'Was' : 'PB'} ${formatTime(rival.totalMs)}`,
  ].filter(Boolean);
  return (
    <Card
      look={isBest ? 'best' : 'feature'}
      testID={isBest ? 'pb-banner' : undefined}
      aria-live="polite"
    >
      <Stack across="spread">
        <AppText look="label" tint={quiet}>
          {[name, eventName(swim)].filter(Boolean).join(' · ')}
        </AppText>
        {isBest && <Icon name="award" size={24} />}
      </Stack>
      <Stack gap={2}>
        <Headline tint={tint}>
          {outcome === 'void' ? notCounted : outcome ? HEADLINES[outcome] : 'Check this swim'}
        </Headline>
        <Stack across="spread" gap={0} style={{ flexWrap: 'wrap' }}>
          <AppText look="hugeFigure" tint={tint} testID={saved ? undefined : 'review-total'}>
            {formatTime(swim.totalMs)}
          </AppText>
          {gapMs ? (
            <AppText look="largeFigure" tint={tint}>
              {formatGap(gapMs)}
            </AppText>
          ) : null}
        </Stack>
        {footnote.length > 0 && (
          <AppText look="detail" tint={quiet}>
            {footnote.join(' · ')}
          </AppText>
        )}
      </Stack>
    </Card>
  );
}
