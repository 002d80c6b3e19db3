import { createContext, use, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  KEYBOARD_SCROLLS,
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "@/services/keyboard";
import { StatusBar } from "./status-bar";
import { ToastHost } from "./toast";

const GROUNDS = { page: "bg-page", navy: "bg-navy", slate: "bg-slate" };
const GUTTER = 16;

/** The navigator's own context would bring the whole navigator into sign-in's download. */
export const TabBarHeight = createContext<number | undefined>(undefined);

type PaneProps = {
  children: ReactNode;
  ground?: keyof typeof GROUNDS;
  /** False when the content brings its own list; it then gets no padding either. */
  scroll?: boolean;
  /** False lets scrolling content, such as a hero, reach the edges. */
  padded?: boolean;
  /** The main action, pinned in reach of a thumb and above the keyboard. */
  footer?: ReactNode;
};

type ScreenProps = PaneProps & {
  header?: ReactNode;
  /** The children are `Pane`s, which scroll and keep clear of the home bar themselves. */
  panes?: boolean;
};

export function Screen({ header, panes = false, ground = "page", ...pane }: ScreenProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View className={`flex-1 ${GROUNDS[ground]}`} style={{ paddingTop: header ? 0 : top }}>
      {header ?? <StatusBar onDark={ground !== "page"} />}
      {panes ? pane.children : <Pane ground={ground} {...pane} />}
    </View>
  );
}

/** A screen's body and footer. Used directly only for the tabs inside one screen. */
export function Pane({
  children,
  ground = "page",
  scroll = true,
  padded = true,
  footer,
}: PaneProps) {
  const insets = useSafeAreaInsets();
  const tabBar = use(TabBarHeight);
  const [footerHeight, setFooterHeight] = useState(0);
  // A tab bar already stands clear of the home bar.
  const homeBar = tabBar === undefined ? insets.bottom : 0;

  const actions = !!footer && (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      className={`gap-2 px-4 pt-3 ${ground === "page" ? "border-t border-line bg-card" : GROUNDS[ground]}`}
      style={{ paddingBottom: homeBar + 12 }}
    >
      {footer}
    </View>
  );

  if (!scroll) {
    return (
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        keyboardVerticalOffset={-homeBar}
        style={{ flex: 1 }}
      >
        <View className="flex-1" style={{ paddingBottom: footer ? 0 : homeBar }}>
          <View className="flex-1">{children}</View>
          <ToastHost />
        </View>
        {actions}
      </KeyboardAvoidingView>
    );
  }

  return (
    <View className="flex-1">
      <KeyboardAwareScrollView
        // Leaves the focused field's hint or error visible too.
        bottomOffset={(footer ? footerHeight : 0) + 40}
        extraKeyboardSpace={footer ? -(tabBar ?? homeBar) : 0}
        keyboardShouldPersistTaps="handled"
        tabIndex={KEYBOARD_SCROLLS}
        style={{ flex: 1 }}
        contentContainerStyle={{
          flexGrow: 1,
          gap: padded ? 12 : 0,
          padding: padded ? GUTTER : 0,
          paddingBottom: GUTTER + (footer ? 0 : homeBar),
        }}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: tabBar ?? homeBar }}>
        <ToastHost clear={footer ? 0 : homeBar} />
        {actions}
      </KeyboardStickyView>
    </View>
  );
}
