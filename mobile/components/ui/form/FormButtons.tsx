import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack } from '@/lib/navigation/goBack';
import { SPACE } from '@/lib/theme/tokens';
import { Button } from '../Button';

interface Props {
  label?: string;
  saving: boolean;
  destructive?: boolean;
  onSubmit: () => void;
}

export function FormButtons({ label = 'Save', saving, destructive, onSubmit }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Button kind="tonal" label="Cancel" onPress={goBack} style={styles.cancel} />
      <Button
        label={label}
        busy={saving}
        destructive={destructive}
        onPress={onSubmit}
        style={styles.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  cancel: { flexGrow: 1 },
  submit: { flexGrow: 6, maxWidth: '100%' },
});
