import { type ReactElement, useEffect, useReducer } from 'react';

import { AppText, type AppTextProps } from '../core/AppText';

export interface Reading {
  text: string;
  color?: string;
  fontSize?: number;
}

export interface LiveTextProps extends Omit<AppTextProps, 'children' | 'ref'> {
  read: () => Reading;
  /** Calls back when there may be a new reading. Returns the way to stop. */
  subscribe: (changed: () => void) => () => void;
}

/** Text that redraws by itself, and so never waits for the screen around it. */
export function LiveText({ read, subscribe, style, ...rest }: LiveTextProps): ReactElement {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => subscribe(redraw), [subscribe]);
  const { text, ...look } = read();
  return (
    <AppText style={[style, look]} {...rest}>
      {text}
    </AppText>
  );
}
