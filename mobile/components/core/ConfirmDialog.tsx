import { type ReactElement, useContext, useEffect } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { useAttempt } from '@/hooks/useAttempt';
import { measure, palette, radius } from '@/theme';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Card } from './Card';
import { CoverContext } from './CoverContext';
import { ProblemText } from './ProblemText';

interface Props {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** When it rejects, the dialog stays and shows why. */
  onConfirm: () => void | Promise<void>;
  onCancel: () => void;
}

/** Asks before something that cannot be undone. Mount it to show it. */
export function ConfirmDialog(props: Props): ReactElement {
  const { title, body, confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel } = props;
  const { run, busy, problem } = useAttempt(onConfirm);
  const cover = useContext(CoverContext);
  useEffect(() => {
    cover?.(true);
    return () => cover?.(false);
  }, [cover]);
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onCancel}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Card style={styles.dialog}>
          <AppText role="heading" look="section">
            {title}
          </AppText>
          <AppText tint="quiet">{body}</AppText>
          <ProblemText>{problem}</ProblemText>
          <ActionButton look="danger" label={confirmLabel} busy={busy} onPress={run} />
          <ActionButton label={cancelLabel} onPress={onCancel} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: palette.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: measure.gutter },
  dialog: { width: '100%', maxWidth: 400, padding: measure.gutter, borderRadius: radius.sheet },
});
