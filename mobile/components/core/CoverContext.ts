import { createContext } from 'react';

/** Lets a dialog tell the sheet beneath it that it is covered, and so hidden from screen readers. */
export const CoverContext = createContext<((covered: boolean) => void) | undefined>(undefined);
