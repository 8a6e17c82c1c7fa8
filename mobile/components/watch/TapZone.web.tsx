import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutIsland } from '@/theme';

import type { TapZoneProps } from './TapZone';

/** Takes every finger, the mouse and the space bar straight from the page's own events. */
export function TapZone({ label, taps, children, controls }: TapZoneProps): ReactElement {
  const view = useRef<View>(null);
  useEffect(() => {
    const zone = view.current as unknown as HTMLElement;
    // A caret left by an earlier tap makes the browser lay out the page twice for each redraw.
    getSelection()?.removeAllRanges();
    const listening = new AbortController();
    const options = { signal: listening.signal, capture: true, passive: false };
    const onPointerDown = ({ button, pointerId, timeStamp }: PointerEvent): void => {
      if (button === 0) taps.down(pointerId, timeStamp);
    };
    // The space bar is a tap wherever the focus is, so that it never presses Undo.
    const onKey = (event: KeyboardEvent): void => {
      if (event.key !== ' ' && !(event.key === 'Enter' && zone.contains(event.target as Node)))
        return;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) taps[event.type === 'keyup' ? 'up' : 'down'](event.key, event.timeStamp);
    };
    zone.addEventListener('pointerdown', onPointerDown, options);
    // No scroll, zoom, menu or selection, and no click on the screen that comes next.
    for (const type of ['touchstart', 'contextmenu', 'selectstart']) {
      zone.addEventListener(type, (event) => event.preventDefault(), options);
    }
    addEventListener('pointerup', (event) => taps.up(event.pointerId, event.timeStamp), options);
    addEventListener('pointercancel', taps.cancel, options);
    addEventListener('keydown', onKey, options);
    addEventListener('keyup', onKey, options);
    return () => listening.abort();
  }, [taps]);
  return (
    <>
      <View ref={view} testID="tap-zone" style={styles.zone}>
        <View style={layoutIsland}>{children}</View>
        <View role="button" aria-label={label} style={StyleSheet.absoluteFill} />
      </View>
      {controls}
    </>
  );
}

const styles = StyleSheet.create({
  zone: { flex: 1, overflow: 'hidden' },
});
