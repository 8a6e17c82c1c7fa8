import { shareAsync } from 'expo-sharing';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Offers a PNG of a view in the system's share sheet. */
export async function exportPicture(view: RefObject<View | null>, title: string): Promise<void> {
  const path = await captureRef(view);
  // iOS returns a bare path, and sharing needs a file address.
  const address = path.startsWith('file:') ? path : `file://${path}`;
  await shareAsync(address, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
}
