import type { PushedScreens } from './types';

export const captureScreens: PushedScreens = {};
