export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from "react-native-keyboard-controller";

/** The `tabIndex` of a scrolling area; phones need none. */
export const KEYBOARD_SCROLLS: 0 | undefined = undefined;
