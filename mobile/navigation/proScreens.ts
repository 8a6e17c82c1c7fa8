import type { PushedScreens } from './types';

export const proScreens: PushedScreens = {};
