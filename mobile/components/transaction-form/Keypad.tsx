import { decimalsOf } from '@cashflow/core/money/currencies';
import { decimalMarkOf } from '@cashflow/core/model/typedAmount';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DEVICE_LOCALE } from '@/lib/locale/device';
import { outlined } from '@/lib/theme/surfaces';
import { RADIUS, TOUCH } from '@/lib/theme/tokens';
import { hasLargeText } from '@/lib/theme/typography';
import { themedStyles } from '@/lib/theme/useColors';

interface Props {
  currency: string;
  onKey: (key: string) => void;
  onErase: () => void;
  onClear: () => void;
}

const MARK = decimalMarkOf(DEVICE_LOCALE);

export const Keypad = memo(function Keypad({ currency, onKey, onErase, onClear }: Props): ReactNode {
  const styles = useStyles();
  const keys = [...'123456789', decimalsOf(currency) > 0 ? MARK : '00', '0'];
  return (
    <View role="group" aria-label="Keypad" style={styles.pad}>
      {keys.map((key) => (
        <Touchable
          key={key}
          feedback="shade"
          aria-label={key === MARK ? 'Decimal separator' : key}
          onPress={() => onKey(key)}
          style={styles.key}
        >
          <Text variant={hasLargeText() ? 'heading' : 'figure'} weight="medium">
            {key}
          </Text>
        </Touchable>
      ))}
      <Touchable
        feedback="shade"
        aria-label="Backspace"
        onPress={onErase}
        onLongPress={onClear}
        style={styles.key}
      >
        <Icon name="backspace-outline" size={24} />
      </Touchable>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  pad: {
    ...outlined(colors),
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  key: {
    width: '33.33%',
    minHeight: TOUCH + 2,
    alignItems: 'center',
    justifyContent: 'center',
    userSelect: 'none',
  },
}));
