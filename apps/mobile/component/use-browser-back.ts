/** On a phone, a sheet's own window hears the back button. */
export const useBrowserBack: (open: boolean, close: () => void) => void = () => undefined;
export const useBrowserStays: (asking: boolean) => void = () => undefined;
