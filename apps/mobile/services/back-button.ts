import { BackHandler } from "react-native";

/** Only a browser's back button needs setting up; see the `.web.ts` twin. */
export function watchBackButton(): void {}

/** Whether nothing of the app lies behind this page in a browser's history. */
export const isFirstPage = (): boolean => false;

/** The back button calls this instead of leaving the app. Returns how to stop. */
export function catchBack(onBack: () => void): () => void {
  const listener = BackHandler.addEventListener("hardwareBackPress", () => {
    onBack();
    return true;
  });
  return () => listener.remove();
}
