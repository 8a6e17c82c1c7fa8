/** Serves the API and Expo's development server to phones on the same network. */
import { startBuiltServer } from './builtServer';
import { spawnExpo } from './expo';

const { url } = await startBuiltServer({ HOST: process.env.HOST ?? '0.0.0.0' });
const expo = spawnExpo(['start', ...process.argv.slice(2)], {
  EXPO_PUBLIC_API_PORT: new URL(url).port,
});
process.on('exit', () => expo.kill());
expo.on('exit', (status) => process.exit(status ?? 1));
