export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from "react-native-keyboard-controller";

/** The `tabIndex` of a scrolling area; phones need none. */
export const KEYBOARD_SCROLLS: 0 | undefined = undefined;

/** A phone's views follow the keyboard themselves; see the `.web.ts` twin. */
export function fitAboveKeyboard(): void {}
