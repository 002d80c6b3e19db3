import { prefer, usePreferences } from "@/data/preferences";
import { newId } from "@/services/ids";

export function thisPhone(): { phoneId: string } {
  const known = usePreferences.getState().phoneId;
  const phoneId = known ?? newId();
  if (!known) prefer({ phoneId });
  return { phoneId };
}
