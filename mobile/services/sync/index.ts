import type { StartService } from '../types';

export const startSync: StartService = () => ({ stop: () => undefined });
