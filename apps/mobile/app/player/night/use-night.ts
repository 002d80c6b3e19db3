import { nightOnView, nightView } from "@pelada/core";
import { useState } from "react";
import { useView } from "@/data/views";
import type { NightIds } from "./ids";

/** Stays with the night on screen, if a signal brings news that its game moved to another date. */
export function useNight({ groupId, sessionId: opened }: NightIds) {
  const date = useView(nightView, groupId, opened)?.game.date;
  const [first, setFirst] = useState({ opened, date });
  if (first.opened !== opened || (date && !first.date)) setFirst({ opened, date });
  const sessionId = useView(nightOnView, opened, first.date);
  return { groupId, sessionId, night: useView(nightView, groupId, sessionId) };
}
