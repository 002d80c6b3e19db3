/** In a browser a link loads the page, so there are no later ones. */
export function watchLinks(onLink: (url: string) => void): () => void {
  onLink(window.location.pathname);
  return () => undefined;
}

export function forgetLink(): void {
  window.history.replaceState(null, "", "/");
}
