// react-native-maps crashes on import in a browser, and no tile server is called instead.
export const hasMap = false;

export function PinMap() {
  return null;
}
