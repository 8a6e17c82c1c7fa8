import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A browser would otherwise lay out and paint every visited tab behind the open one. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const { key } = useRoute();
  const open = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return <View style={open ? styles.open : styles.behind}>{children}</View>;
}

const styles = StyleSheet.create({ open: { flex: 1 }, behind: { display: 'none' } });
