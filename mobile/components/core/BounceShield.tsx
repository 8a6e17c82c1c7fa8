import { type ReactElement, useEffect, useSyncExternalStore } from 'react';
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

const DOUBLE_TAP_MS = 300;
/** How far from the first tap a thumb's second one may land. */
const REACH = 32;

type Spot = { x: number; y: number } | undefined;

let spot: Spot;
const shields = new Set<() => void>();

function cover(next: Spot): void {
  spot = next;
  shields.forEach((redraw) => redraw());
}

function subscribe(redraw: () => void): () => void {
  shields.add(redraw);
  return () => shields.delete(redraw);
}

/** The `onPress` of a control that may give way to another, which a double tap must not press. */
export const shielded =
  (action: () => void) =>
  (event?: GestureResponderEvent): void => {
    // A press by keyboard or screen reader has no place.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (pageX && pageY) cover({ x: pageX, y: pageY });
    action();
  };

/**
 * Takes the second half of a double tap by covering, for a moment, the spot that was just pressed.
 * The rest of the screen works at once. Each window (the app, a sheet, a dialog) has one on top.
 */
export function BounceShield(): ReactElement | null {
  const covered = useSyncExternalStore(subscribe, () => spot);
  const { width } = useWindowDimensions();
  useEffect(() => {
    if (!covered) return;
    const timer = setTimeout(() => cover(undefined), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [covered]);
  if (!covered) return null;
  // Measured from the middle, since on a wide screen the app is a centred column.
  const place = { top: covered.y - REACH, marginLeft: covered.x - width / 2 - REACH };
  return (
    <View style={[StyleSheet.absoluteFill, styles.window]}>
      <View collapsable={false} style={[styles.shield, place]} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', left: '50%', width: 2 * REACH, height: 2 * REACH },
});
