import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** iOS has no live regions, so VoiceOver is told about new text directly. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
