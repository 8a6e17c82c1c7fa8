import { asyncValues } from './asyncValues';
import type { DeviceStorage } from './types';

export const deviceStorage: DeviceStorage = { documents: asyncValues, records: asyncValues };
