import axios, { type AxiosInstance } from 'axios';

import { toCallFailure } from './failure';

const TIMEOUT_MS = 15_000;

export type Client = AxiosInstance;

interface Credentials {
  token: string;
  onRefused: () => void;
}

/**
 * A client is bound to one token for life, so a call begun for one account never goes out as
 * another's. Every error it throws is a `CallFailure`.
 */
export function createClient(baseURL: string, credentials?: Credentials): Client {
  const client = axios.create({
    baseURL,
    timeout: TIMEOUT_MS,
    headers: credentials && { Authorization: `Bearer ${credentials.token}` },
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    const failure = toCallFailure(error);
    if (failure.status === 401) credentials?.onRefused();
    throw failure;
  });
  // A pool's Wi-Fi may answer every call with its own login page.
  client.interceptors.response.use((response) => {
    if (typeof response.data !== 'object' || response.data === null) throw toCallFailure(response);
    return response;
  });
  return client;
}
