import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { bestOf, bestsWhenSwum, compareByDate } from '@swim/domain/bests';
import type { Swim } from '@swim/domain/records/swim';
import { Activity, type ReactElement, useMemo } from 'react';
import { Platform } from 'react-native';

import { pageContent } from '../core/Page';
import { SwimRow } from './SwimRow';

interface Props {
  /** Those to list; undefined leaves only the header. */
  swims: Swim[] | undefined;
  /** All of the swimmer's swims of the event, which decide the bests. */
  ofEvent: Swim[];
  header?: ReactElement;
  onPress: (swim: Swim) => void;
}

/** Swims of one event, newest first. It is the body of a `Page` with `list`. */
export function SwimList({ swims, ofEvent, header, onPress }: Props): ReactElement {
  const rows = useMemo(() => {
    if (!swims?.[0]) return [];
    const best = bestOf(ofEvent, swims[0]);
    const onTheDay = bestsWhenSwum(ofEvent);
    return [...swims]
      .sort((a, b) => compareByDate(b, a))
      .map((swim) => ({ swim, best: swim === best, bestOnTheDay: onTheDay.has(swim.id) }));
  }, [swims, ofEvent]);
  // In a browser a covered screen's rows measure zero, and the list would draw all of them.
  const covered = !useIsFocused() && Platform.OS === 'web';
  return (
    <Activity mode={covered ? 'hidden' : 'visible'}>
      <FlashList
        data={rows}
        keyExtractor={({ swim }) => swim.id}
        // A new swim comes in at the top, and must not move the page under the reader.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={pageContent}
        ListHeaderComponent={header}
        renderItem={({ item }) => <SwimRow {...item} onPress={onPress} />}
      />
    </Activity>
  );
}
