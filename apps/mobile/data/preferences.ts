import type { InviteLink } from "@pelada/core";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { setLanguage } from "@/locales";
import type { Language } from "@/locales";
import { forget, recall, remember } from "@/services/secrets";

export interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  introSeen: boolean;
  mode: "player" | "keeper";
  /** A link that was opened and is not dealt with yet. It survives sign-in and a restart. */
  invite: InviteLink | null;
  /** The latest memberships whose owner said that none of the group's names is theirs. */
  noneOfThese: string[];
  /** Tells one admin's phones apart at a match. Made at the first kick-off. */
  phoneId: string | null;
}

/** Choices of this device, which are needed before anyone has signed in. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: null,
      introSeen: false,
      mode: "player",
      invite: null,
      noneOfThese: [],
      phoneId: null,
    }),
    {
      name: "preferences",
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: recall,
        setItem: remember,
        removeItem: forget,
      })),
    },
  ),
);

usePreferences.subscribe(({ language }, before) => {
  if (language !== before.language) setLanguage(language);
});

export const prefer = (choices: Partial<Preferences>): void =>
  void usePreferences.setState(choices);
