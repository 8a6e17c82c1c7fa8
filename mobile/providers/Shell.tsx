import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { measure, palette } from '@/theme';
import { fontFiles } from '@/theme/fontFiles';

import { CrashGuard } from './CrashGuard';

/** What every screen stands on, signed in or not. */
export function Shell({ children }: { children: ReactNode }): ReactElement {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.window}>
      <StatusBar style="dark" />
      <View style={styles.column}>
        <CrashGuard>{(fontsLoaded || fontError !== null) && children}</CrashGuard>
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { alignItems: 'center', backgroundColor: palette.cardBorder },
  column: { flex: 1, width: '100%', maxWidth: measure.column, backgroundColor: palette.page },
});
