import { useNavigation } from '@react-navigation/native';
import { eventName } from '@swim/domain/events';
import type { Swim } from '@swim/domain/records/swim';
import type { Swimmer } from '@swim/domain/records/swimmer';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEventLogs } from '@/hooks/useEventLogs';
import { useProgressChoice } from '@/hooks/useProgressChoice';
import { measure } from '@/theme';

import { Dropdown } from '../core/Dropdown';
import { Page } from '../core/Page';
import { Stack } from '../core/Stack';
import { BestsList } from './BestsList';
import { type ListName, ListTabs } from './ListTabs';
import { NoSwims } from './NoSwims';
import { ProLinks } from './ProLinks';
import { SeasonCard } from './SeasonCard';
import { SwimList } from './SwimList';

interface Props {
  swimmer: Swimmer;
  /** The swimmer's dropdown, which stands beside the event's. */
  picker: ReactElement;
}

/** Past this, a name would push the chart off a small screen; the picker still shows it. */
const LONGEST_NAME_IN_TITLE = 12;
/** Past this, a name would be cut off beside the event, so its picker takes a line. */
const LONGEST_NAME_BESIDE_EVENT = 7;

export function SwimmerProgress({ swimmer, picker }: Props): ReactElement {
  const navigation = useNavigation();
  const logs = useEventLogs(swimmer.id);
  const { shown, chooseEvent, chooseSeason } = useProgressChoice(logs);
  const [list, setList] = useState<ListName>('bests');
  const [firstName = ''] = swimmer.name.split(' ');
  const whose = firstName.length > LONGEST_NAME_IN_TITLE ? 'Swimming' : `${firstName}’s`;

  if (!shown) {
    return (
      <Page label="Progress" title={`${whose} season`}>
        {picker}
        <NoSwims swimmer={swimmer} />
        <ProLinks swimmer={swimmer} />
      </Page>
    );
  }

  const open = ({ id }: Swim): void => navigation.navigate('SwimDetail', { swimId: id });
  const events = logs.map(({ key, latest }) => ({ value: key, label: eventName(latest) }));
  const header = (
    <Stack style={styles.header}>
      <View style={styles.pickers}>
        <View
          style={swimmer.name.length > LONGEST_NAME_BESIDE_EVENT ? styles.line : styles.swimmer}
        >
          {picker}
        </View>
        <View style={styles.event}>
          <Dropdown
            bare
            label="Event"
            choices={events}
            value={shown.log.key}
            onChange={chooseEvent}
          />
        </View>
      </View>
      <SeasonCard shown={shown} onSeason={chooseSeason} onOpen={open} />
      <ProLinks swimmer={swimmer} />
      <ListTabs value={list} historyCount={shown.swims.length} onChange={setList} />
      {list === 'bests' && <BestsList logs={logs} />}
    </Stack>
  );
  return (
    <Page
      list
      label={`Progress · ${shown.season?.label ?? 'All time'}`}
      title={`${whose} ${shown.season ? 'season' : 'progress'}`}
    >
      <SwimList
        swims={list === 'history' ? shown.swims : undefined}
        ofEvent={shown.log.swims}
        header={header}
        onPress={open}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: measure.row },
  // On a narrow phone the event gets a line of its own, or its course would be cut off.
  pickers: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 8 },
  swimmer: { flexGrow: 1, flexBasis: 110 },
  line: { width: '100%' },
  event: { flexGrow: 1, flexBasis: 192 },
});
