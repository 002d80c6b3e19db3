import { downloadAnswerSchema } from "@pelada/core";
import { useQuery } from "@tanstack/react-query";
import { serverAddress } from "@/services/server-address";
import type { StrandedFile } from "@/services/stranded-file";
import { callAsUser } from "./account";

/** Has the server hold the file for some minutes, at an address that needs no sign-in. */
export function useDownloadLink({ name, dataUrl }: StrandedFile) {
  return useQuery({
    queryKey: ["download", name],
    async queryFn() {
      const body = { name, base64: dataUrl.slice(dataUrl.indexOf(",") + 1) };
      const { path } = await callAsUser("POST", "/downloads", downloadAnswerSchema, body);
      return serverAddress + path;
    },
    networkMode: "always",
    retry: false,
    // A second link would end the one that the person has just taken to another browser.
    staleTime: Infinity,
    gcTime: 0,
  });
}
