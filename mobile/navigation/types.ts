import type { ComponentType } from 'react';

import type { RouteProps, StackRoutes } from '@/lib/routes';

/** Screens that are pushed over the tabs, by route name. */
export type PushedScreens = { [Name in keyof StackRoutes]?: ComponentType<RouteProps<Name>> };
