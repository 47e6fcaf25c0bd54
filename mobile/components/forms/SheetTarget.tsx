import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';

interface Props extends PropsWithChildren {
  label: string;
  /** The value in words, for screen readers. */
  text?: string | null;
  /** In place of the sheet, where the platform has a dialog of its own. */
  onPress?: () => void;
  onDone?: () => void;
}

/** Lies unseen over its parent, and opens a picker in a sheet, since iOS draws its pickers in place. */
export function SheetTarget({ label, text, onPress, onDone, children }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  function finish(): void {
    onDone?.();
    setOpen(false);
  }
  return (
    <>
      <Touchable
        feedback="shade"
        aria-label={text ? `${label}, ${text}` : label}
        onPress={onPress ?? (() => setOpen(true))}
        style={StyleSheet.absoluteFill}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={label}
        footer={<Button label="Done" onPress={finish} />}
      >
        {children}
      </Sheet>
    </>
  );
}
