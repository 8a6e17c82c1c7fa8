import { act, render, screen, waitFor, within } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { App } from '@/App';

import { aMeet, anEvent, aSwimmer } from '../../test/records';
import { moveApp } from './fakes/appState';
import { setAirplaneMode } from './fakes/network';
import { deliverDue, system, tapNotification } from './fakes/notifications';
import { openApp, openTab, press, relaunch, type } from './phone';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

const utc = (clock: string) => new Date(`2027-01-16T${clock}Z`).toISOString();
const setClock = (clock: string) => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(utc(clock)));
const pending = () => [...system.pending.values()];
const expectReminders = (...clocks: string[]) =>
  waitFor(() =>
    expect(
      pending()
        .map(({ trigger }) => new Date(trigger.date).toISOString())
        .sort(),
    ).toEqual(clocks.map(utc)),
  );
const reach = async (clock: string) => {
  setClock(clock);
  await act(deliverDue);
};
const comeBack = () => act(async () => moveApp('active'));

function aGala() {
  const [mia, meet] = [aSwimmer(), aMeet({ startDate: '2027-01-16', endDate: '2027-01-16' })];
  const medley = anEvent(meet, mia, { stroke: 'IM', distance: 200, callingRoomAt: utc('10:20') });
  return { mia, meet, medley, all: [mia, meet, medley] };
}

async function addEvent() {
  await openTab('meets');
  await press(/Winter Open/);
  await press('Add event');
  await type('Heat', '3');
  await type('Lane', '4');
  await type('Start time', '1035');
  await type('Calling time', '10.20');
  await press('Save event');
}

beforeEach(() => setClock('10:00'));
afterEach(() => jest.mocked(Date.now).mockRestore());

test('check 6: offline, a call 20 minutes ahead reminds 5 minutes later', async () => {
  const { mia, meet } = aGala();
  await openApp([mia, meet]);
  await act(async () => setAirplaneMode(true));
  expect(system.prompts).toBe(0);
  await addEvent();
  await expectReminders('10:05');
  expect(system.prompts).toBe(1);
  await reach('10:04:59');
  expect(system.delivered).toEqual([]);
  await reach('10:05');
  expect(system.delivered).toMatchObject([
    {
      sounded: true,
      banner: true,
      content: {
        title: 'Mia · 100 Free',
        body: expect.stringMatching(/^Calling room at 10:20.* · Heat 3, lane 4$/),
        interruptionLevel: 'timeSensitive',
      },
    },
  ]);
  const channel = system.channels.get(system.delivered[0].trigger.channelId);
  expect(channel?.importance).toBe(Platform.OS === 'android' ? 6 : undefined);

  await relaunch();
  await openTab('meets');
  expect(await screen.findByTestId('live-card')).toHaveTextContent(/Go now/);
  await reach('10:06');
  expect([system.delivered.length, pending().length]).toEqual([1, 0]);
});

test('an open prompt blocks nothing; a refusal shows the banner until it is granted', async () => {
  const { mia, meet } = aGala();
  let answer;
  system.answer = new Promise((resolve) => (answer = resolve));
  await openApp([mia, meet]);
  await addEvent();
  expect(await screen.findByTestId('meet-event')).toHaveTextContent(/Remind 10:05/);
  expect(screen.queryByText('Save event')).toBeNull();
  await act(async () => answer('denied'));
  await waitFor(() => expect(screen.queryByText('Allow reminders')).toBeNull());
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(pending()).toEqual([]);

  system.status = 'granted';
  await comeBack();
  await expectReminders('10:05');
  await waitFor(() => expect(screen.queryByText('Reminders are off')).toBeNull());
});

test('a scheduling failure shows on Capture and on Meets until it is mended', async () => {
  system.status = 'granted';
  system.beforeChange = () => Promise.reject(new Error('No alarms left.'));
  await openApp(aGala().all);
  await screen.findByText(/reminder may not come: see Meets/);
  await openTab('meets');
  await screen.findByText(/Mia · 200 IM is not set/);
  system.beforeChange = async () => {};
  await press('Try again');
  await expectReminders('10:05');
  await waitFor(() => expect(screen.queryByText('Reminders could not be set')).toBeNull());
});

test('moving a day, undoing it, editing and deleting each reschedule', async () => {
  system.status = 'granted';
  await openApp(aGala().all);
  await openTab('meets');
  await press(/Winter Open/);
  await press('+15 min');
  await press('+5 min');
  await expectReminders('10:25');
  await press('Undo move');
  await expectReminders('10:20');
  await press(/Starts 10:50/);
  await press('Edit event');
  await type('Start time', '2:05 pm');
  await press('Save event');
  await expectReminders('13:35');
  await press('Undo move');
  await press(/Starts 14:05/);
  await press('Delete event');
  await press('Delete');
  await expectReminders();
});

test('a tapped reminder prefills the watch on a cold start, once', async () => {
  system.status = 'granted';
  await openApp(aGala().all);
  await expectReminders('10:05');
  screen.unmount();
  await reach('10:05');
  tapNotification(system.delivered[0]);
  render(<App />);
  await screen.findByRole('button', { name: 'Stroke: Individual Medley' });
  expect(screen.getByRole('radio', { name: '200' })).toBeChecked();
  expect(system.lastResponse).toBeNull();
  await press('Ready to time');
  await screen.findByTestId('tap-zone');
});

test('during the watch a reminder only sounds, and waits as an alert', async () => {
  system.status = 'granted';
  await openApp(aGala().all);
  await expectReminders('10:05');
  await press('Ready to time');
  await screen.findByTestId('tap-zone');
  await reach('10:05');
  expect(system.delivered).toMatchObject([{ sounded: true, banner: false }]);
  await act(async () => tapNotification(system.delivered[0]));
  expect(screen.getByTestId('tap-zone')).toBeOnTheScreen();
  expect(screen.queryByTestId('reminder-alert')).toBeNull();

  await press('Back to setup');
  expect(
    within(await screen.findByTestId('reminder-alert')).getByText('Mia · 200 IM'),
  ).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Stroke: Freestyle' })).toBeOnTheScreen();
  await press('Open reminder');
  await screen.findByRole('button', { name: 'Stroke: Individual Medley' });
});

test('with more than 60, Meets says how far they reach', async () => {
  const { mia, meet } = aGala();
  const events = Array.from({ length: 62 }, (_, n) =>
    anEvent(meet, mia, { callingRoomAt: new Date(Date.now() + (20 + n) * 60_000).toISOString() }),
  );
  system.status = 'granted';
  await openApp([mia, meet, ...events]);
  await openTab('meets');
  const reachClock = new Date(utc('11:04')).toTimeString().slice(0, 5);
  await screen.findByText(new RegExp(`^Reminders reach to .* ${reachClock}$`));
  await screen.findByText(/set the 2 later ones/);
  expect(pending()).toHaveLength(60);
});

test('signing out takes the reminders off the phone', async () => {
  system.status = 'granted';
  await openApp(aGala().all);
  await expectReminders('10:05');
  await act(async () => setAirplaneMode(true));
  await openTab('meets');
  await press(/Winter Open/);
  await press('+5 min');
  await expectReminders('10:10');
  await openTab('settings');
  await press('Sign out');
  await press('Sign out anyway');
  await expectReminders();
});

if (Platform.OS === 'android') {
  test('a blocked channel counts as reminders being off', async () => {
    system.status = 'granted';
    system.channels.set('calling-room', { importance: 2 });
    await openApp(aGala().all);
    await openTab('meets');
    expect(await screen.findByText('Reminders are off')).toBeOnTheScreen();
  });
}
