import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { deviceStorage } from '@/lib/storage/deviceStorage';
import { saveRecords } from '@/store/ledger/edits';
import { openStore } from '@/store/openStore';

import { aSwim, aSwimmer, splitsEvery } from '../../test/records';
import { api, newAccount } from '../../test/server';
import { choose, openApp, openTab, press, relaunch } from './phone';

const on = (day: string) => ({ swamAt: `${day}T12:00:00.000Z` });
const best = (key = 'FR-100-SCM') => screen.findByTestId(`best-${key}`);
const tap = (element) => act(async () => fireEvent.press(element));
const button = (name: string | RegExp) => screen.queryByRole('button', { name });
const showHistory = async () => tap(await screen.findByRole('tab', { name: /^History/ }));

async function push(token: string, ...records) {
  const changes = records.map((item) => ({ baseVersion: 0, ...item }));
  const sentAt = new Date().toISOString();
  await api(token).post('/sync', { cursor: null, sentAt, changes });
}

test('it opens on the first swimmer in the squad, and on the event last swum', async () => {
  const archived = aSwimmer({ name: 'Ada', archivedAt: new Date().toISOString() });
  const [mia, zoe] = [aSwimmer(), aSwimmer({ name: 'Zoe' })];
  await openApp([
    archived,
    mia,
    zoe,
    aSwim(mia, { totalMs: 70_420, source: 'stopwatch', context: 'training', ...on('2022-03-01') }),
    aSwim(mia, { stroke: 'FL', course: 'LCM', ...on('2023-11-01') }),
    aSwim(zoe, { totalMs: 81_000 }),
  ]);
  await openTab('progress');
  expect(await best()).toHaveTextContent(/1:10\.42.*Training · Hand-timed/);
  expect(button('Event: 100 Fly · LCM')).toBeOnTheScreen();
  expect(screen.getByText('Progress · 2023–24')).toBeOnTheScreen();

  await choose('Zoe', 'Swimmer');
  expect(await best()).toHaveTextContent(/1:21\.00/);
  expect(screen.queryByTestId('best-FL-100-LCM')).toBeNull();
});

test('history marks the bests of their day, and swims that don’t count', async () => {
  const mia = aSwimmer();
  await openApp([
    mia,
    aSwim(mia, { totalMs: 72_000, ...on('2023-05-01') }),
    aSwim(mia, { totalMs: 73_000, ...on('2023-10-01') }),
    aSwim(mia, { totalMs: 60_000, disqualified: true, ...on('2023-10-02') }),
    aSwim(mia, { splits: splitsEvery(25, 15e3, 32e3), unfinished: true, ...on('2023-10-03') }),
    aSwim(mia, { totalMs: 71_000, ...on('2023-10-04') }),
  ]);
  await openTab('progress');
  expect(await best()).toHaveTextContent(/1:11\.00/);
  await showHistory();
  await choose('All time');
  const rows = await screen.findAllByTestId('swim-row');
  [/^1:11.00PB/, /^32.00Unfinished/, /^1:00.00DQ/, /^1:13.001 Oct/, /^1:12.00Was PB/].forEach(
    (text, index) => expect(rows[index]).toHaveTextContent(text),
  );
});

test('the bests follow an edit and a delete', async () => {
  const mia = aSwimmer();
  await openApp([mia, ...[69_000, 70_000, 71_000].map((totalMs) => aSwim(mia, { totalMs }))]);
  await openTab('progress');
  await tap(await best());
  await press('Edit swim');
  await choose('Disqualified');
  await press('Save swim');
  await screen.findByText('Disqualified, so never a best');
  await press('Back');
  expect(await best()).toHaveTextContent(/1:10\.00/);

  await tap(await best());
  await press('Delete swim');
  await press('Cancel');
  expect(screen.getByTestId('swim-summary')).toHaveTextContent(/1:10\.00/);
  await press('Delete swim');
  await press('Delete');
  expect(await best()).toHaveTextContent(/1:11\.00/);
});

test('on Free, the Pro links and the Analysis open the Paywall', async () => {
  const mia = aSwimmer();
  await openApp([mia, aSwim(mia, { splits: splitsEvery(50, 33e3, 70e3) })]);
  await openTab('progress');
  for (const link of ['Insights', 'Passport', 'Training plan']) {
    await press(link);
    await screen.findByText('Free and Pro');
    await press('Back');
  }
  await tap(await best());
  expect(screen.queryByTestId('analysis-card')).toBeNull();
  await press(/^Analysis/);
  expect(await screen.findByText('Free and Pro')).toBeOnTheScreen();
});

test('on Pro, a single length has neutral scores and no turn', async () => {
  const mia = aSwimmer();
  await openApp([mia, aSwim(mia, { distance: 25, splits: splitsEvery(25, 15e3) })], 'trial');
  await openTab('progress');
  await tap(await best('FR-25-SCM'));
  const card = within(await screen.findByTestId('analysis-card'));
  expect(card.getAllByText(/^Nothing to compare/)).toHaveLength(2);
  expect(card.queryByTestId('score-turn')).toBeNull();
});

test('a viewer on Free reads a shared swimmer and their Passport, and changes nothing', async () => {
  const viewer = await openApp([aSwimmer({ name: 'Zoe' })]);
  const owner = await newAccount('trial');
  const ada = aSwimmer({ name: 'Ada' });
  await push(owner.token, ada, aSwim(ada, { totalMs: 66_000 }), aSwim(ada));
  const invite = { swimmerId: ada.record.id, viewerEmail: viewer.user.email };
  const share = await api(owner.token).post('/shares', invite);
  await api(viewer.token).post(`/shares/${share.data.id}/accept`);
  await relaunch();

  // The link wins over the picker each time that it is followed.
  for (let visit = 0; visit < 2; visit += 1) {
    await openTab('progress');
    if (visit > 0) await choose('Zoe', 'Swimmer');
    await screen.findByText('No swims yet');
    await openTab('swimmers');
    await press(/Ada/);
    expect(await best()).toHaveTextContent(/1:06\.00/);
  }
  expect(button(/^(Insights|Training plan)$/)).toBeNull();
  await tap(await best());
  await screen.findByRole('button', { name: 'Compare' });
  expect(button(/^(Edit|Delete) swim$/)).toBeNull();
  await press('Back');
  await press('Passport');
  expect(await screen.findByRole('button', { name: 'Export image' })).toBeOnTheScreen();
});

test('a conflict is flagged in the history, and settled on the swim', async () => {
  const mia = aSwimmer();
  const here = aSwim(mia, { totalMs: 70_000 });
  const { token, user } = await openApp();
  screen.unmount();
  await act(async () => {});
  await push(token, mia, aSwim(mia, { id: here.record.id, totalMs: 68_000 }));
  const { store, close } = await openStore(user, deviceStorage);
  await store.dispatch(saveRecords(mia, here));
  await close();
  await relaunch();
  await openTab('progress');
  await showHistory();
  await press(/Needs your decision/);
  await press('Dismiss');
  await press('Back');
  expect(await screen.findByTestId('swim-row')).not.toHaveTextContent(/Needs your decision/);
});
