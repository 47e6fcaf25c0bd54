import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useQuestion } from '@/lib/feedback/confirm';
import { RADIUS, SPACE } from '@/lib/theme/tokens';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** The theme turns Paper's animations off, but a dialog should fade in. */
const ANIMATED = { animation: { scale: 1 } };

export function ConfirmHost(): ReactNode {
  const { asked } = useQuestion();
  const { title = '', message, cancelLabel = 'Cancel', confirmLabel = '', destructive } = asked ?? {};
  const decline = (): void => asked?.answer(false);
  const confirm = (): void => asked?.answer(true);
  return (
    <Dialog visible={asked !== null} onDismiss={decline} theme={ANIMATED} style={styles.dialog}>
      <Overlay open={asked !== null} onDismiss={decline} label={title}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="title" role="heading" aria-level={2}>
            {title}
          </Text>
          {message ? <Text tone="muted">{message}</Text> : null}
          <View style={styles.answers}>
            <Button kind="tonal" label={cancelLabel} onPress={decline} style={styles.answer} />
            <Button label={confirmLabel} destructive={destructive} onPress={confirm} style={styles.answer} />
          </View>
        </ScrollView>
      </Overlay>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', flexShrink: 1, borderRadius: RADIUS },
  content: { padding: 20, gap: SPACE.tight },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight, marginTop: SPACE.between },
  answer: { flexGrow: 1, maxWidth: '100%' },
});
