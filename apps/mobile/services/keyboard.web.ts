// A browser makes room for its own keyboard, so plain views do.
export { Fragment as KeyboardProvider } from "react";
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from "react-native";

/** The `tabIndex` of a scrolling area, so that arrow keys scroll one that holds only text. */
export const KEYBOARD_SCROLLS = 0;
