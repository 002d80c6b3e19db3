/** What a browser's tab keeps through a reload. A phone's app is never reloaded. */
export const readFromTab: (key: string) => unknown = () => null;
export const writeToTab: (key: string, value: unknown) => void = () => undefined;

/** Has the browser ask before the tab is closed. Returns how to stop. */
export const askBeforeClosing = (): (() => void) => () => undefined;
