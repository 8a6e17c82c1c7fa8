import Constants from 'expo-constants';

/**
 * A release build is given its server in `EXPO_PUBLIC_API_URL`. In development the API runs on the
 * computer that serves the bundle.
 */
export function serverUrl(): string {
  const computer = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? '127.0.0.1';
  const port = process.env.EXPO_PUBLIC_API_PORT ?? '8080';
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${computer}:${port}`;
}
