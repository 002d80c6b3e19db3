// The whole page makes room for the keyboard, so plain views do.
export { Fragment as KeyboardProvider } from "react";
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from "react-native";

/** The `tabIndex` of a scrolling area, so that arrow keys scroll one that holds only text. */
export const KEYBOARD_SCROLLS = 0;

/**
 * An iPhone's keyboard covers the page instead of shrinking it, and slides it up. The body, which
 * holds the sheets too, is kept to the part that shows.
 */
export function fitAboveKeyboard(): void {
  const visible = window.visualViewport;
  if (!visible) return;
  const { style } = document.body;
  const fit = () => {
    // Pinching makes the visible part smaller too, and must not lay the page out again.
    const covered =
      visible.scale < 1.01 && document.documentElement.clientHeight - visible.height > 1;
    style.height = covered ? `${visible.height}px` : "";
    style.transform = covered ? `translateY(${visible.pageTop}px)` : "";
  };
  visible.addEventListener("scroll", fit);
  visible.addEventListener("resize", () => {
    fit();
    document.querySelector("input:focus, textarea:focus")?.scrollIntoView({ block: "nearest" });
  });
}
