import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { askToConfirm } from '@/lib/feedback/confirm';
import { useBrowserLeaveGuard } from './useBrowserLeaveGuard';

/** Asks before a screen with unsaved changes is left, unless `mayLeave` says that it is finished. */
export function useDiscardGuard(dirty: boolean, mayLeave: () => boolean): void {
  const navigation = useNavigation();
  useBrowserLeaveGuard(useIsFocused() && dirty);
  usePreventRemove(dirty, async ({ data }) => {
    const leave =
      mayLeave() ||
      (await askToConfirm({
        title: 'Discard your changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });
}
