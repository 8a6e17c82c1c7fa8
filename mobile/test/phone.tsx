import type { Kinded } from '@swim/domain/records/kinds';
import type { Purchase } from '@swim/domain/subscription';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { deviceStorage } from '@/lib/storage/deviceStorage';
import { savedSignIn } from '@/lib/storage/savedSignIn';
import { saveRecords } from '@/store/ledger/edits';
import { openStore } from '@/store/openStore';

import { newAccount } from '../../test/server';

/** Opens the app on a new account whose phone holds `records`, saved there and not yet synced. */
export async function openApp(records: Kinded[] = [], plan?: Purchase) {
  const signedIn = await newAccount(plan);
  const { store, close } = await openStore(signedIn.user, deviceStorage);
  await store.dispatch(saveRecords(...records));
  await close();
  await savedSignIn.write(signedIn);
  render(<App />);
  await screen.findByTestId('tab-capture');
  return signedIn;
}

/** Kills the app and launches it again, with only its storage kept. */
export async function relaunch() {
  screen.unmount();
  await act(async () => {});
  render(<App />);
}

const tap = (element) => act(async () => fireEvent.press(element));

export const openTab = async (name: string) => tap(await screen.findByTestId(`tab-${name}`));

export const press = async (name: string | RegExp) =>
  tap(await screen.findByRole('button', { name }));

/** Chooses a tile, or an item of the dropdown with the label `from`. */
export async function choose(name: string, from?: string) {
  if (from) await press(new RegExp(`^${from}: `));
  await tap((await screen.findAllByRole('radio', { name })).at(-1));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
