import { addEventListener, clearInitialURL, getLinkingURL, openURL } from "expo-linking";

/** Hands over the link that started the app, and each later one. Returns how to stop. */
export function watchLinks(onLink: (url: string) => void): () => void {
  const first = getLinkingURL();
  if (first) onLink(first);
  const subscription = addEventListener("url", ({ url }) => onLink(url));
  return () => subscription.remove();
}

/** Where the navigator starts. React Native's own answer could never be forgotten. */
export const openingLink = (): string | null => getLinkingURL();

/** Keeps the link that opened the app from being followed again. */
export function forgetLink(): void {
  clearInitialURL();
}

export const followLink = (url: string): void => void openURL(url);
