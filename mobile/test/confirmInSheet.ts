import { act, fireEvent, screen } from '@testing-library/react-native';

/** A dialog has a window of its own, but Jest draws it inside the sheet that it hides. */
export async function confirmInSheet(name: string) {
  const button = await screen.findByLabelText(name, { includeHiddenElements: true });
  await act(async () => fireEvent.press(button));
}
