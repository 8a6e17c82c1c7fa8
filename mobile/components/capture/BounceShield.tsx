import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccountState } from '@/store/hooks';
import { selectCaptureUnderWay } from '@/store/selectors/capture';

const DOUBLE_TAP_MS = 300;

/** The tabs appear where Save was; for a moment this takes the second half of a double tap. */
export function BounceShield(): ReactElement | null {
  const underWay = useAccountState(selectCaptureUnderWay);
  const [raised, setRaised] = useState(false);
  if (underWay && !raised) setRaised(true);
  useEffect(() => {
    if (underWay) return;
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [underWay]);
  return raised ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
