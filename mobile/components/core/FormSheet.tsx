import Sheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { measure, palette, radius } from '@/theme';

import { AppText } from './AppText';
import { BounceShield } from './BounceShield';
import { type Confirmation, ConfirmCard } from './ConfirmCard';
import { DialogHost } from './ConfirmDialog';
import { RoundButton } from './RoundButton';
import { SheetOverlay } from './SheetOverlay';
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
  const overlay = useContext(SheetOverlay);
  const [dialog, setDialog] = useState<Confirmation>();
  const close = (): void => {
    Keyboard.dismiss();
    if (!unsaved) return onClose();
    setDialog({
      title: 'Discard your changes?',
      body: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      onConfirm: onClose,
      onCancel: () => setDialog(undefined),
    });
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={dialog?.title ?? title}
      onRequestClose={dialog?.onCancel ?? close}
    >
      <DialogHost value={setDialog}>
        {/* A browser needs `inert` as well, to keep the keyboard's focus out of a covered form. */}
        <KeyboardAvoidingView
          behavior="padding"
          style={styles.scrim}
          aria-hidden={dialog !== undefined}
          {...{ inert: dialog !== undefined }}
        >
          <GestureHandlerRootView style={styles.column}>
            <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
            <Sheet
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel={null}
              topInset={insets.top + measure.gutter}
              animationConfigs={{ duration: 180 }}
              enableContentPanningGesture={false}
              // Room for overdrag would let a browser scroll the whole sheet out of its frame.
              overDragResistanceFactor={0}
              handleComponent={null}
              backgroundComponent={null}
              style={styles.sheet}
            >
              <BottomSheetScrollView testID="sheet" keyboardShouldPersistTaps="handled">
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
            {overlay}
          </GestureHandlerRootView>
        </KeyboardAvoidingView>
      </DialogHost>
      {dialog && <ConfirmCard {...dialog} />}
      <BounceShield />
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
