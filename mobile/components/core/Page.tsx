import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { measure, palette } from '@/theme';

import { type HeadingProps, PageHeading } from './PageHeading';

interface Props extends HeadingProps {
  children: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The child is a list that scrolls by itself; give it `pageContent` as its content style. */
  list?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export const pageContent = { paddingHorizontal: measure.gutter, paddingBottom: measure.gutter };

export function Page({ children, footer, list, scrollRef, ...heading }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.heading, { paddingTop: insets.top + measure.section }]}>
        <PageHeading {...heading} />
      </View>
      {list ? (
        <View style={styles.body}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <View style={{ height: aboveTabs ? 0 : insets.bottom }} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  heading: { paddingHorizontal: measure.gutter, paddingBottom: 14 },
  body: { flex: 1 },
  content: { ...pageContent, gap: measure.section },
  footer: {
    gap: measure.row,
    paddingHorizontal: measure.gutter,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: palette.cardBorder,
  },
});
