import { ApiError } from "@pelada/core/signed-out";
import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";
import { Unreachable } from "@/data/api";
import { timeLeft } from "@/locales/dates";

function inWords(error: Error): string {
  if (error instanceof Unreachable) return t("signIn.errors.unreachable");
  if (!(error instanceof ApiError)) return t("signIn.errors.other");
  const { error: code, triesLeft = 0, retryAfterSeconds = 60 } = error.body;
  switch (code) {
    case "wrong_code":
      return t("signIn.errors.wrong_code", { count: triesLeft });
    case "rate_limited":
      return t("signIn.errors.rate_limited", { wait: timeLeft(retryAfterSeconds * 1000) });
    case "expired_code":
    case "too_many_tries":
    case "channel_unavailable":
    case "sender_failed":
    case "contact_taken":
    case "only_contact":
    case "signed_out":
      return t(`signIn.errors.${code}`);
    default:
      return t("signIn.errors.other");
  }
}

/** A request that cannot wait in the outbox: it fails at once when offline, and says why. */
export function useServerCall<Input = void>(call: (input: Input) => Promise<void>) {
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (input: Input) => call(input),
    networkMode: "always",
    gcTime: 0,
  });
  return { run: mutate, reset, busy: isPending, problem: error ? inWords(error) : undefined };
}
