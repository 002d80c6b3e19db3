import {
  ApiError,
  channelsAnswerSchema,
  codeAnswerSchema,
  invitePreviewSchema,
  parseInviteLink,
} from "@pelada/core/signed-out";
import type { InviteLink } from "@pelada/core";
import { useQuery } from "@tanstack/react-query";
import { currentLanguage } from "@/locales";
import { forgetLink, watchLinks } from "@/services/links";
import { callApi } from "./api";
import { prefer, usePreferences } from "./preferences";

/** The kinds of contact that this server can send a code to. Both, until it has said. */
export function useChannels() {
  const { data } = useQuery({
    queryKey: ["channels"],
    queryFn: () => callApi("GET", "/auth/channels", channelsAnswerSchema),
    gcTime: 0,
  });
  return data?.channels ?? (["sms", "email"] as const);
}

/** What is known of a code, named as the text that says so. */
export type Sending = "sentTo" | "accountsOnly" | "typeIt";

export async function requestCode(contact: string): Promise<Sending> {
  const body = { contact, language: currentLanguage() };
  const { accountsOnly } = await callApi("POST", "/auth/code", codeAnswerSchema, { body });
  return accountsOnly ? "accountsOnly" : "sentTo";
}

/** Null for a link that leads nowhere; undefined until the server has said. */
export function useInvitePreview(code: string) {
  return useQuery({
    queryKey: ["invite", code],
    queryFn: () =>
      callApi("GET", `/invites/${code}`, invitePreviewSchema).catch((error: unknown) => {
        if (error instanceof ApiError && error.body.error === "not_found") return null;
        throw error;
      }),
    gcTime: 0,
  }).data;
}

/** No group has this code, so a link that was cut short is answered like an expired one. */
const BROKEN_LINK: InviteLink = { code: "00000000", gameId: null };

function keepInvite(url: string): void {
  if (!url.includes("/j/")) return;
  prefer({ invite: parseInviteLink(url) ?? BROKEN_LINK, introSeen: true });
  forgetLink();
}

/** Starts once the stored preferences are read, or they would replace the link just opened. */
export function captureInvites(): () => void {
  let stopWatching: (() => void) | undefined;
  const stopWaiting = usePreferences.persist.onFinishHydration(() => {
    stopWatching ??= watchLinks(keepInvite);
  });
  return () => {
    stopWaiting();
    stopWatching?.();
  };
}
