import * as Linking from 'expo-linking';

import { loginBrowser } from '@/lib/device/loginBrowser';

jest.mock('expo-linking', () => ({
  getInitialURL: async () => 'swimmeettiming://sign-in?code=a%2Db#_=_',
  addEventListener: jest.fn(() => ({ remove: () => {} })),
}));

test('a login’s return is heard at launch or later, and other links are not', async () => {
  const heard = [];
  loginBrowser.onReturn((returned) => heard.push(returned));
  await Linking.getInitialURL();
  const [[, openLink]] = Linking.addEventListener.mock.calls;
  openLink({ url: 'swimmeettiming://meets?code=other' });
  openLink({ url: 'swimmeettiming://sign-in?error=cancelled' });
  expect(heard).toEqual([{ code: 'a-b' }, { error: 'cancelled' }]);
});
