import { measure, palette, radius } from '@/theme';

/** The white box of a text field, dropdown or date field. */
export const controlStyle = {
  minHeight: measure.control,
  paddingHorizontal: 14,
  borderWidth: 1,
  borderColor: palette.controlBorder,
  borderRadius: radius.input,
  backgroundColor: palette.card,
} as const;
