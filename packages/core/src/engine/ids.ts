import { v5 } from "uuid";

const NAMESPACE = "6f1b6c0e-5d0a-4c53-9a57-3e1c1f7a9b42";

/** The id of a row that two phones might both create, made from what the row is. */
export function derivedId(...parts: (string | number)[]): string {
  return v5(parts.join("/"), NAMESPACE);
}
