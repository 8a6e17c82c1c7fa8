import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Taps } from '@/hooks/useTaps';
import { readClocks } from '@/lib/device/clocks';

export interface TapZoneProps {
  label: string;
  taps: Taps;
  children: ReactNode;
  /** Below the zone; the only part of the screen where a touch is not a tap. */
  controls: ReactNode;
}

/**
 * Listens to raw touches, not presses: a press belongs to one finger, so a drop on the glass would
 * block the rest. Android sends every finger to the view that the first one hit, so the whole screen
 * listens, and tells the controls from the zone by position.
 */
export function TapZone({ label, taps, children, controls }: TapZoneProps): ReactElement {
  const controlsTop = useRef(Infinity);
  return (
    <View
      style={styles.fill}
      onTouchStart={({ nativeEvent }) => {
        for (const { identifier, timestamp, pageY } of nativeEvent.changedTouches) {
          if (pageY < controlsTop.current) taps.down(identifier, timestamp);
        }
      }}
      onTouchEnd={({ nativeEvent }) => {
        for (const { identifier, timestamp } of nativeEvent.changedTouches) {
          taps.up(identifier, timestamp);
        }
      }}
      onTouchCancel={taps.cancel}
    >
      <View
        accessible
        role="button"
        aria-label={label}
        testID="tap-zone"
        pointerEvents="box-only"
        style={styles.fill}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => {
          taps.down('screen reader', readClocks().touch);
          taps.cancel();
        }}
      >
        {children}
      </View>
      <View onLayout={({ nativeEvent }) => (controlsTop.current = nativeEvent.layout.y)}>
        {controls}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
