import { hostView } from "@pelada/core";
import type { Membership } from "@pelada/core";
import { readView } from "@/data/views";
import { nameOf } from "@/locales/names";

/** A guest is shown with their host, since two guests may well share a first name. */
export function playerName(person: Membership): string {
  const host = person.hostId && readView(hostView, person);
  return host ? `${nameOf(person)} (${nameOf(host)})` : nameOf(person);
}
