import type { PropsWithChildren, ReactNode } from 'react';
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/lib/theme/tokens';

/** The layout of the steps that come before Home. */
export function WelcomeFrame({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message?: string }>): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingTop: top + 24, paddingBottom: bottom + 24 }]}
      >
        <View style={styles.opening}>
          <Image aria-hidden source={require('@/assets/images/favicon.png')} style={styles.mark} />
          <Text variant="figure" role="heading" align="center" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {message ? (
            <Text tone="muted" align="center">
              {message}
            </Text>
          ) : null}
        </View>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACE.between, paddingHorizontal: SPACE.screen },
  opening: { gap: SPACE.tight, paddingHorizontal: SPACE.screen, paddingBottom: SPACE.between },
  mark: { width: 64, height: 64, alignSelf: 'center', marginBottom: SPACE.between },
});
