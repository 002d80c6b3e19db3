/** In a browser a link loads the page, so there are no later ones. */
export function watchLinks(onLink: (url: string) => void): () => void {
  onLink(window.location.pathname);
  return () => undefined;
}

/** The navigator reads a browser's address itself. */
export const openingLink = (): string | null => null;

export function forgetLink(): void {
  window.history.replaceState(window.history.state, "", "/");
}

/** In this tab, since a browser inside another app may open no second one. */
export const followLink = (url: string): void => window.location.assign(url);
