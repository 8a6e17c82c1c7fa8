import type { PushedScreens } from './types';

export const accountScreens: PushedScreens = {};
