import { setOnline } from "./netinfo";
import { resetSecrets } from "./secure-store";
import { resetDatabases } from "./sqlite";

export { setOnline };

/** A phone on which the app was never opened, with a signal. */
export function resetDevice() {
  resetDatabases();
  resetSecrets();
  setOnline(true);
}
