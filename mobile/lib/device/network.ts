import { addNetworkStateListener } from 'expo-network';

/** Calls back each time the phone joins a network. Returns the way to stop. */
export function onReconnect(listener: () => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) listener();
  });
  return () => subscription.remove();
}
