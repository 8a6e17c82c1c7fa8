import Sheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { measure, palette, radius } from '@/theme';

import { AppText } from './AppText';
import { ConfirmDialog } from './ConfirmDialog';
import { CoverContext } from './CoverContext';
import { RoundButton } from './RoundButton';
import { Stack } from './Stack';

interface Props {
  title: string;
  children: ReactNode;
  onClose: () => void;
  /** Something typed would be lost, so closing asks first. */
  unsaved?: boolean;
}

/**
 * A short form in a bottom sheet. Mount it to show it. It sits in a system modal, which keeps the
 * screen's contexts, traps focus and takes Android's back button.
 */
export function FormSheet({ title, children, onClose, unsaved }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [asking, setAsking] = useState(false);
  const [covered, setCovered] = useState(false);
  const close = (): void => {
    Keyboard.dismiss();
    if (unsaved) setAsking(true);
    else onClose();
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      aria-hidden={covered}
      onRequestClose={close}
    >
      <CoverContext value={setCovered}>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <GestureHandlerRootView style={styles.column}>
            <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
            <Sheet
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel={null}
              topInset={insets.top + measure.gutter}
              animationConfigs={{ duration: 180 }}
              enableContentPanningGesture={false}
              handleComponent={null}
              backgroundComponent={null}
              style={styles.sheet}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View style={[styles.content, { paddingBottom: insets.bottom + measure.gutter }]}>
                  <Stack across="spread">
                    <AppText role="heading" look="section">
                      {title}
                    </AppText>
                    <RoundButton icon="x" label="Close" onPress={close} />
                  </Stack>
                  {children}
                </View>
              </BottomSheetScrollView>
            </Sheet>
          </GestureHandlerRootView>
        </KeyboardAvoidingView>
        {asking && (
          <ConfirmDialog
            title="Discard your changes?"
            body="What you entered has not been saved."
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            onConfirm={onClose}
            onCancel={() => setAsking(false)}
          />
        )}
      </CoverContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: palette.scrim },
  column: { flex: 1, width: '100%', maxWidth: measure.column },
  sheet: {
    overflow: 'hidden',
    backgroundColor: palette.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: { gap: 14, paddingHorizontal: measure.gutter, paddingTop: measure.section },
});
