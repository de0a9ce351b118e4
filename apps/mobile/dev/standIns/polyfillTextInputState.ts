import { TextInput } from 'react-native';

/** react-native-web lacks this function, which BottomSheetTextInput calls on blur. */
export function polyfillTextInputState(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}
