import { type ReactElement, useLayoutEffect, useRef } from 'react';
import type { Text } from 'react-native';

import { AppText } from '../core/AppText';
import type { LiveTextProps } from './LiveText';

/** Writes to the page itself: even React's smallest update walks the whole navigator above it. */
export function LiveText({ read, subscribe, ...rest }: LiveTextProps): ReactElement {
  const view = useRef<Text>(null);
  useLayoutEffect(() => {
    const { style, firstChild } = view.current as unknown as HTMLElement;
    const redraw = (): void => {
      const { text, color, fontSize } = read();
      if (firstChild && firstChild.nodeValue !== text) firstChild.nodeValue = text;
      if (color) style.color = color;
      if (fontSize) style.fontSize = `${fontSize}px`;
    };
    redraw();
    return subscribe(redraw);
  }, [read, subscribe]);
  return (
    <AppText ref={view} {...rest}>
      {' '}
    </AppText>
  );
}
