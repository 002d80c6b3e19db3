import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, Platform, ScrollView, View } from "react-native";
import { create } from "zustand";
import { Button } from "./button";
import { Icon } from "./icon";
import { Text } from "./text";

type Question = {
  title: string;
  text?: string;
  /** Names the act ("Sair do grupo"), never "Sim". */
  confirm?: string;
  cancel?: string;
  danger?: boolean;
};
type Dialog = Question & { goodNews: boolean; resolve: (confirmed: boolean) => void };

const useDialog = create<{ dialog: Dialog | null }>(() => ({ dialog: null }));

function answer(confirmed: boolean) {
  useDialog.getState().dialog?.resolve(confirmed);
  useDialog.setState({ dialog: null });
}

function open(question: Question, goodNews: boolean): Promise<boolean> {
  answer(false);
  Keyboard.dismiss();
  return new Promise((resolve) =>
    useDialog.setState({ dialog: { ...question, goodNews, resolve } }),
  );
}

/** For what cannot be undone; otherwise act, and offer Undo in a toast. */
export function askToConfirm(question: Question): Promise<boolean> {
  return open(question, false);
}

/** The mint dialog, for rare good news. */
export function showGoodNews(news: Pick<Question, "title" | "text" | "confirm">): void {
  void open(news, true);
}

/** False if there was none to dismiss. */
export function dismissDialog(): boolean {
  const shown = useDialog.getState().dialog !== null;
  answer(false);
  return shown;
}

export function DialogHost() {
  const { t } = useTranslation();
  const dialog = useDialog((state) => state.dialog);
  if (!dialog) return null;
  const { title, text, goodNews } = dialog;
  const align = goodNews ? "text-center" : "";

  return (
    <Layer title={title}>
      <View className="flex-1 justify-center bg-navy/70 px-6 py-12">
        {/* Takes the focus, or a stray Enter would press the destructive button. */}
        <View
          tabIndex={-1}
          className={`max-h-full rounded-3xl web:outline-none ${goodNews ? "bg-mint" : "bg-card"}`}
        >
          <ScrollView bounces={false} contentContainerStyle={{ padding: 24, gap: 8 }}>
            {goodNews && (
              <View className="items-center">
                <Icon name="checkmark-circle" size={96} color="going" />
              </View>
            )}
            <Text role="heading" variant="title" className={align}>
              {title}
            </Text>
            {!!text && (
              <Text color="muted" className={align}>
                {text}
              </Text>
            )}
            <Button
              className="mt-4"
              variant={goodNews ? "going" : dialog.danger ? "danger" : "primary"}
              title={dialog.confirm ?? t(goodNews ? "common.goodNews" : "common.confirm")}
              onPress={() => answer(true)}
            />
            {!goodNews && (
              <Button
                variant="text"
                color="ink"
                title={dialog.cancel ?? t("common.cancel")}
                onPress={() => answer(false)}
              />
            )}
          </ScrollView>
        </View>
      </View>
    </Layer>
  );
}

function Layer({ title, children }: { title: string; children: ReactNode }) {
  // iOS drops a modal that is presented while another, such as a sheet, is being dismissed.
  if (Platform.OS === "ios") {
    return (
      <View aria-modal onAccessibilityEscape={() => answer(false)} className="absolute inset-0">
        {children}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      {children}
    </Modal>
  );
}
