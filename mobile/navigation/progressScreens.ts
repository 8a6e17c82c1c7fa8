import type { PushedScreens } from './types';

export const progressScreens: PushedScreens = {};
