import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useQuestion } from '@/lib/feedback/confirm';
import { RADIUS, SPACE } from '@/lib/theme/tokens';
import { themedStyles } from '@/lib/theme/useColors';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

export function ConfirmHost(): ReactNode {
  const styles = useStyles();
  const { asked } = useQuestion();
  return (
    <Overlay
      kind="dialog"
      open={asked !== null}
      onDismiss={() => asked?.answer(false)}
      label={asked?.title ?? ''}
    >
      {asked && (
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text variant="title" role="heading" aria-level={2}>
            {asked.title}
          </Text>
          {asked.message ? <Text tone="muted">{asked.message}</Text> : null}
          <View style={styles.answers}>
            <Button
              kind="tonal"
              label={asked.cancelLabel ?? 'Cancel'}
              onPress={() => asked.answer(false)}
              style={styles.answer}
            />
            <Button
              label={asked.confirmLabel}
              destructive={asked.destructive}
              onPress={() => asked.answer(true)}
              style={styles.answer}
            />
          </View>
        </ScrollView>
      )}
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  dialog: { flexGrow: 0, borderRadius: RADIUS, backgroundColor: colors.raised },
  content: { padding: 20, gap: SPACE.tight },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight, marginTop: SPACE.between },
  answer: { flexGrow: 1, maxWidth: '100%' },
}));
