import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** On a phone a tap does not take the focus from an input, so a hardware keyboard keeps reaching it. */
export function useStrayDigits(_input: RefObject<TextInput | null>): void {}
