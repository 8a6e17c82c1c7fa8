import { createContext, type ReactNode } from 'react';

/** What must be seen even over a sheet, whose window covers the app's. */
export const SheetOverlay = createContext<ReactNode>(null);
