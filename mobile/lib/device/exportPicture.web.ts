import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Downloads a PNG of a view. */
export async function exportPicture(view: RefObject<View | null>, title: string): Promise<void> {
  const link = document.createElement('a');
  link.href = await captureRef(view, { result: 'data-uri' });
  link.download = `${title}.png`;
  link.click();
}
