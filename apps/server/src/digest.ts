import { hash } from "node:crypto";

/** What is stored in place of a token, a code, or a contact or address that is only counted. */
export function digest(text: string): string {
  return hash("sha256", text, "base64url");
}
