import axios from 'axios';

const listeners = new Set();
let online = true;

const reachServer = axios.getAdapter('http');
axios.defaults.proxy = false;
axios.defaults.adapter = (config) =>
  online
    ? reachServer(config)
    : Promise.reject(new axios.AxiosError('Network Error', 'ERR_NETWORK', config));

const state = () => ({ isConnected: online, isInternetReachable: online });

export const getNetworkStateAsync = async () => state();

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function setAirplaneMode(on) {
  online = !on;
  for (const listener of listeners) listener(state());
}

export const reset = () => setAirplaneMode(false);
