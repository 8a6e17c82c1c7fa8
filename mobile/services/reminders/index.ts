import type { StartService } from '../types';

export const startReminders: StartService = () => ({ stop: () => undefined });
