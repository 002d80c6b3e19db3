import { contactChangeView, meAnswerSchema } from "@pelada/core";
import type { Contact, MeAnswer } from "@pelada/core";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { callAsUser, keepContact } from "./account";
import { queryClient } from "./query-client";
import { useStatus } from "./status";
import { useView } from "./views";

const KEY = ["contacts"];

async function kept(call: Promise<MeAnswer>): Promise<MeAnswer["contacts"]> {
  const { id, contact, contacts } = await call;
  await keepContact(id, contact);
  return contacts;
}

/** Asked of the server: no row on a device holds a contact. */
export const useContacts = () =>
  useQuery({
    queryKey: KEY,
    queryFn: () => kept(callAsUser("GET", "/me", meAnswerSchema)),
    networkMode: "always",
    retry: false,
    gcTime: 0,
  });

/** Learns of a change that another device made, so that no later code goes to the old contact. */
export function useContactKeptCurrent(): void {
  const change = useView(contactChangeView);
  const online = useStatus((status) => status.online);
  useEffect(() => {
    if (change && online) kept(callAsUser("GET", "/me", meAnswerSchema)).catch(() => null);
  }, [change, online]);
}

/** Takes the place of the account's contact of the same kind, if it has one. */
export async function setContact(contact: string, code: string): Promise<void> {
  const call = callAsUser("POST", "/me/contacts", meAnswerSchema, { contact, code });
  queryClient.setQueryData(KEY, await kept(call));
}

export async function removeContact(channel: Contact["channel"]): Promise<void> {
  const call = callAsUser("DELETE", `/me/contacts/${channel}`, meAnswerSchema);
  queryClient.setQueryData(KEY, await kept(call));
}
