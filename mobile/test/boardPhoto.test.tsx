import { fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { takePhoto } from '@/lib/device/photos';

import { aMeet, anEvent, aSwimmer } from '../../test/records';
import { setAirplaneMode } from './fakes/network';
import { openApp, openTab, press } from './phone';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

test('with the camera denied, the library is offered, and its photo outlasts no signal', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///board.jpg' }] });
  const [mia, meet] = [aSwimmer(), aMeet()];
  await openApp([mia, meet, anEvent(meet, mia)], 'monthly');
  setAirplaneMode(true);
  await openTab('meets');
  await press(/Winter Open/);
  fireEvent.press(await screen.findByTestId('meet-event'));
  await press(/Scoreboard import/);
  await press('Take photo');
  await screen.findByText('The camera is not allowed');
  expect(launchCameraAsync).not.toHaveBeenCalled();

  await press('Choose from library');
  await screen.findByText('Needs connection — try later');
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
});

test('refusing the storage that an old Android camera needs is a denial too', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await takePhoto()).toBe('denied');
});
