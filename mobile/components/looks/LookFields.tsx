import { PALETTE } from '@cashflow/core/ledgers/categorySets';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldFrame, FieldValue } from '@/components/forms/FieldFrame';
import { Group } from '@/components/ui/Group';
import { IconCircle } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH } from '@/lib/theme/tokens';
import { IconGrid, iconLabel } from './IconGrid';

interface Look {
  icon: string;
  color: string;
}

/** The `icon` and `color` fields of a ledger's or a category's form. */
export function LookFields<Typed extends FieldValues & Look, Parsed>(props: {
  control: Control<Typed, unknown, Parsed>;
}): ReactNode {
  const control = props.control as unknown as Control<Look>;
  const { field: icon } = useController({ control, name: 'icon' });
  const { field: color } = useController({ control, name: 'color' });
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Group>
        <Touchable
          feedback="shade"
          aria-label={`Icon, ${iconLabel(icon.value)}`}
          onPress={() => setChoosing(true)}
        >
          <FieldFrame label="Icon">
            <FieldValue
              text={iconLabel(icon.value)}
              leading={<IconCircle icon={icon.value} color={color.value} />}
            />
          </FieldFrame>
        </Touchable>
        <FieldFrame label="Colour">
          <Swatches value={color.value} onChange={color.onChange} />
        </FieldFrame>
      </Group>
      <Sheet tall title="Icon" open={choosing} onClose={() => setChoosing(false)}>
        <IconGrid
          value={icon.value}
          color={color.value}
          onChange={(chosen) => {
            setChoosing(false);
            icon.onChange(chosen);
          }}
        />
      </Sheet>
    </>
  );
}

function Swatches({ value, onChange }: { value: string; onChange: (color: string) => void }): ReactNode {
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
      {Object.entries(PALETTE).map(([name, color]) => {
        const chosen = color === value.toUpperCase();
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={chosen}
            onPress={() => onChange(color)}
            style={styles.target}
          >
            <View style={[styles.ring, chosen && { borderColor: color }]}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4 },
  target: { width: '14.28%', minWidth: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: TOUCH },
  swatch: { width: 28, height: 28, borderRadius: 14 },
});
