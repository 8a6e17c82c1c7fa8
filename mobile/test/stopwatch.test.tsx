import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import * as face from '@/components/watch/WatchFace';

import { aMeet, anEvent, aSwim, aSwimmer, splitsEvery } from '../../test/records';
import { moveApp } from './fakes/appState';
import { choose, openApp, openTab, press, relaunch, type } from './phone';

const clock = { touch: 0, wall: 0, launch: '' };
jest.mock('../lib/device/clocks', () => ({ readClocks: () => ({ ...mockClock() }) }));
const mockClock = () => clock;

beforeEach(() => {
  Object.assign(clock, { touch: 1_000, wall: Date.now(), launch: 'first' });
});

function pass(ms) {
  clock.touch += ms;
  clock.wall += ms;
}

function finger(event, timestamp = clock.touch) {
  const changedTouches = [{ identifier: 0, timestamp, pageY: 300 }];
  fireEvent(screen.getByTestId('tap-zone').parent.parent, event, {
    nativeEvent: { changedTouches },
  });
}

/** Each touch is handled 150 ms after it was made. */
function tapAfter(...lapsMs) {
  for (const lapMs of lapsMs) {
    pass(lapMs + 150);
    finger('touchStart', clock.touch - 150);
    finger('touchEnd', clock.touch - 90);
    pass(-150);
  }
}

async function start(records = [aSwimmer()]) {
  await openApp(records);
  await press('Ready to time');
  tapAfter(0);
}

const reviewSplits = async () =>
  (await screen.findAllByTestId('review-split')).map((text) => text.props.children);

const storedSwims = async () =>
  (
    await AsyncStorage.multiGet(
      (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/swim/')),
    )
  ).map(([, value]) => JSON.parse(value).data.record);

async function enterTime(text) {
  await press('Enter time');
  await type('Final time', text);
  await press('Review swim');
}

test('check 3: four taps give four increasing splits, and a double tap saves once', async () => {
  jest.mocked(Haptics.impactAsync).mockClear();
  await start();
  tapAfter(15_129, 17_000, 17_500, 17_250);
  expect(await reviewSplits()).toEqual(['15.12', '32.12', '49.62', '1:06.87']);
  expect(screen.getByTestId('review-total')).toHaveTextContent('1:06.87');
  expect(Haptics.impactAsync.mock.calls.flat()).toEqual(['heavy', 'medium', 'medium', 'medium']);
  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith('success');
  const save = screen.getByRole('button', { name: 'Save swim' });
  await act(async () => [fireEvent.press(save), fireEvent.press(save)]);
  await press('Go again');
  await screen.findByText('Tap anywhere on the signal');
  expect(await storedSwims()).toMatchObject([{ totalMs: 66_870, source: 'stopwatch' }]);
});

test('check 4: Undo removes the last split and the watch runs on', async () => {
  await start();
  tapAfter(15_000, 4_000);
  await press('Undo last split');
  tapAfter(13_000, 17_000, 17_000);
  expect(await reviewSplits()).toEqual(['15.00', '32.00', '49.00', '1:06.00']);
});

test('check 5: a faster 50 Fly is the new best', async () => {
  const mia = aSwimmer();
  await openApp([mia, aSwim(mia, { stroke: 'FL', distance: 50, totalMs: 35_200 })]);
  await choose('Butterfly', 'Stroke');
  await choose('50');
  await enterTime('34.90');
  expect(await screen.findByTestId('pb-banner')).toHaveTextContent(/New personal best.*−0\.30/);
  await press('Save swim');
  await screen.findByText('Go again');
  expect(screen.getByTestId('pb-banner')).toHaveTextContent(/−0\.30/);
  await openTab('progress');
  expect(within(await screen.findByTestId('best-FL-50-SCM')).getByText('34.90')).toBeOnTheScreen();
});

test('check 7: five seconds is refused', async () => {
  await openApp([aSwimmer()]);
  await enterTime('00:05.00');
  expect(screen.getByRole('alert')).toHaveTextContent(/under 9 seconds/);
  expect(screen.queryByText('Save swim')).toBeNull();
});

test('an equal time and a disqualified one are no best', async () => {
  const mia = aSwimmer();
  await openApp([mia, aSwim(mia, { totalMs: 70_000 })]);
  await enterTime('1:10');
  await screen.findByText('Equals PB');
  await press(/^Edit 100/);
  await type('Time from the start', '10900');
  await press('Set the 100 split');
  await screen.findByTestId('pb-banner');
  await choose('Disqualified');
  expect(screen.queryByTestId('pb-banner')).toBeNull();
});

test('with no splits, Undo offers a reset', async () => {
  await start();
  await press('Undo last split');
  pass(600);
  await press('Reset watch');
  tapAfter(20_000, 15_000, 17_000, 17_000, 17_000);
  expect((await reviewSplits()).at(-1)).toBe('1:06.00');
});

test('a race survives sleep and a kill, and so does its Review', async () => {
  await start();
  tapAfter(15_000);
  act(() => moveApp('background'));
  clock.wall += 12_000;
  act(() => moveApp('active'));
  tapAfter(5_000);
  Object.assign(clock, { touch: 0, wall: clock.wall + 9_000, launch: 'second' });
  await relaunch();
  await screen.findByTestId('tap-zone');
  tapAfter(8_000, 17_000);
  await screen.findByTestId('review-total');
  await relaunch();
  expect(await reviewSplits()).toEqual(['15.00', '32.00', '49.00', '1:06.00']);
});

test('a swim stopped early cannot be saved unasked, and is never a best', async () => {
  await start();
  tapAfter(15_000);
  pass(17_000);
  finger('touchStart');
  await press('Save swim');
  expect(await storedSwims()).toEqual([]);
  await press('Stopped early');
  await press('Save swim');
  await screen.findByText('Go again');
  expect(screen.queryByTestId('pb-banner')).toBeNull();
  expect(await storedSwims()).toMatchObject([{ totalMs: 32_000, unfinished: true }]);
});

test('a watch left for an hour offers to keep its splits', async () => {
  await start();
  tapAfter(15_000, 17_000);
  pass(3_600_000);
  await press('Keep splits');
  expect(await reviewSplits()).toEqual(['15.00', '32.00']);
  expect(screen.queryByText('Resume watch')).toBeNull();
});

test('a running watch redraws only its digits', async () => {
  await start();
  const drawn = jest.spyOn(face, 'WatchFace');
  tapAfter(15_000);
  expect(drawn).toHaveBeenCalled();
  drawn.mockClear();
  for (const shown of ['16.00', '17.00', '18.00']) {
    pass(1_000);
    await screen.findByText(shown);
  }
  expect(drawn).not.toHaveBeenCalled();
  drawn.mockRestore();
});

test('the official time replaces the hand time of the same race', async () => {
  const [mia, meet] = [aSwimmer(), aMeet()];
  const event = anEvent(meet, mia, {
    callingRoomAt: new Date().toISOString(),
    startAt: new Date().toISOString(),
  });
  const splits = splitsEvery(50, 32_000, 67_000);
  const hand = aSwim(mia, { splits, source: 'stopwatch', meetEventId: event.record.id });
  await openApp([mia, meet, event, hand]);
  await choose('Meet event');
  await enterTime('10721');
  await press('Replace the hand time');
  await press('Save swim');
  await screen.findByText('Go again');
  expect(await storedSwims()).toMatchObject([
    { id: hand.record.id, source: 'manual', splits: splitsEvery(50, 32_000, 67_210) },
  ]);
});
