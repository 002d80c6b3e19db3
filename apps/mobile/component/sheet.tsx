import { NavigationContext, useIsFocused } from "@react-navigation/native";
import { use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KEYBOARD_SCROLLS, KeyboardAvoidingView } from "@/services/keyboard";
import { IconButton } from "./icon-button";
import { Overlays } from "./overlays";
import { SheetTurn } from "./sheet-turn";
import { Text } from "./text";
import { ToastHost } from "./toast";
import { useBrowserBack } from "./use-browser-back";
import { askToDiscard } from "./use-discard-guard";

type Props = {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Defaults to true, for a sheet that is mounted only while open. */
  visible?: boolean;
  footer?: ReactNode;
  /** No padding, for a sheet of `ListRow`s. */
  flush?: boolean;
  /** Asks before closing. */
  dirty?: boolean;
};

/** A reminder or a link can open another screen meanwhile. The sheet then waits with its own. */
export function Sheet(props: Props) {
  return use(NavigationContext) ? <WhileFocused {...props} /> : <Window {...props} />;
}

function WhileFocused(props: Props) {
  return useIsFocused() ? <Window {...props} /> : null;
}

function Window({
  title,
  subtitle,
  onClose,
  children,
  visible = true,
  footer,
  flush,
  dirty,
}: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const close = () => {
    if (dirty) void askToDiscard().then((discard) => discard && onClose());
    else onClose();
  };
  useBrowserBack(visible, close);
  if (!visible) return null;

  // Not animated: it must paint on the tap, and iOS cannot present a sheet while one slides away.
  const modal = (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <View className="flex-1 bg-navy/60" onAccessibilityEscape={close}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={{ flex: 1 }}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={close}
            className="grow"
            style={{ minHeight: insets.top + 32 }}
          />
          <ToastHost inSheet />
          <View className="shrink rounded-t-3xl bg-card" style={{ paddingBottom: insets.bottom }}>
            <View className="flex-row items-center gap-2 pb-2 pl-4 pr-2 pt-3">
              <View className="flex-1">
                <Text role="heading" variant="title" numberOfLines={2}>
                  {title}
                </Text>
                {!!subtitle && <Text variant="caption">{subtitle}</Text>}
              </View>
              <IconButton icon="close" color="muted" label={t("common.close")} onPress={close} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              tabIndex={KEYBOARD_SCROLLS}
              contentContainerStyle={
                flush ? { paddingBottom: 8 } : { gap: 12, padding: 16, paddingTop: 4 }
              }
            >
              {children}
            </ScrollView>
            {!!footer && <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>}
          </View>
        </KeyboardAvoidingView>
      </View>
      <Overlays inSheet />
    </Modal>
  );
  return <SheetTurn>{modal}</SheetTurn>;
}
