import { memo, type ReactElement, type Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import { type Lettering, lettering, palette, type Tint } from '@/theme';

export interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  /** A label or detail is quiet unless tinted; all else is in the text colour. */
  look?: Lettering;
  tint?: Tint;
  align?: 'center' | 'right';
}

/** Type that is large or wide already grows less with the system's font size, so that it fits. */
const MOST_GROWTH: Partial<Record<Lettering, number>> = {
  hugeFigure: 1,
  largeFigure: 1.3,
  title: 1.2,
  section: 1.5,
  label: 1.5,
  detail: 1.6,
};

export const AppText = memo(function AppText({
  look = 'body',
  tint,
  align,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const color = palette[tint ?? (look === 'label' || look === 'detail' ? 'quiet' : 'text')];
  return (
    <Text
      maxFontSizeMultiplier={MOST_GROWTH[look] ?? 2}
      style={[lettering[look], { color, textAlign: align, flexShrink: 1, minWidth: 0 }, style]}
      {...rest}
    />
  );
});
