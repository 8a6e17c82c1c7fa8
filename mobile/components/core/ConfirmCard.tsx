import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useAttempt } from '@/hooks/useAttempt';
import { measure, palette, radius } from '@/theme';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Card } from './Card';
import { ProblemText } from './ProblemText';

export interface Confirmation {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** When it rejects, the dialog stays and shows why. */
  onConfirm: () => void | Promise<void>;
  onCancel: () => void;
}

/** The face of a `ConfirmDialog`. It fills the window that it is drawn in. */
export function ConfirmCard(props: Confirmation): ReactElement {
  const { title, body, confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel } = props;
  const { run, busy, problem } = useAttempt(onConfirm);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[StyleSheet.absoluteFill, styles.scrim]}
      contentContainerStyle={styles.centre}
    >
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
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: palette.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: measure.gutter },
  dialog: { width: '100%', maxWidth: 400, padding: measure.gutter, borderRadius: radius.sheet },
});
