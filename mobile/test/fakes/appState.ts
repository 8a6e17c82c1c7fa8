import { AppState } from 'react-native';

const listeners = new Set();

export function moveApp(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  for (const listener of [...listeners]) listener(state);
}

export function reset() {
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}
