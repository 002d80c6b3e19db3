import { DEVICE_KEY_HEADER } from "@pelada/core/signed-out";
import { newId } from "./ids";
import { recall, remember } from "./secrets";

const KEY = "device-key";

/** Outlives a sign-out: by it the server knows this phone when a stranger has used up the codes. */
export async function deviceKeyHeader(): Promise<Record<string, string>> {
  let key = await recall(KEY);
  if (!key) await remember(KEY, (key = newId()));
  return { [DEVICE_KEY_HEADER]: key };
}
