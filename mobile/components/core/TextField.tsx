import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { palette, typeface } from '@/theme';

import { controlStyle } from './controlStyle';
import { Labelled, type LabelProps } from './Labelled';

interface Props extends LabelProps, Omit<TextInputProps, 'children'> {
  /** For times and numbers. */
  figures?: boolean;
  /** Shown under the box, such as the value as understood. */
  children?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: Props): ReactElement {
  const { label, aside, problem, grow, figures, children, style, ...input } = props;
  return (
    <Labelled label={label} aside={aside} problem={problem} grow={grow}>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.quiet}
        maxFontSizeMultiplier={1.6}
        style={[styles.input, figures && styles.figures, !!problem && styles.wrong, style]}
        {...input}
      />
      {children}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: { ...controlStyle, fontFamily: typeface.regular, fontSize: 17, color: palette.text },
  figures: { fontFamily: typeface.figures },
  wrong: { borderColor: palette.slower },
});
