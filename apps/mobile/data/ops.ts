import { commandOf, formatMoney } from "@pelada/core";
import type { CommandName, InputOf, QueuedOp, Refusal } from "@pelada/core";
import { t } from "i18next";
import { useShallow } from "zustand/react/shallow";
import { showToast } from "@/component/toast";
import type { Sent } from "./device";
import type { AnyView } from "./looks";
import { currentDevice, useStatus } from "./status";

export type OpOf<Name extends CommandName> = QueuedOp & { input: InputOf<Name> };

/** Queues a command and shows its effect at once. The caller explains a refusal. */
export function dispatch<Name extends CommandName>(command: Name, input: InputOf<Name>): Sent {
  return currentDevice().dispatch(command, input);
}

/**
 * Like `dispatch`, but says why in a toast if the rules refuse it. False in that case. For the
 * taps that are made most often, `showFirst` names a view to paint a frame ahead of the rest.
 */
export function act<Name extends CommandName>(
  command: Name,
  input: InputOf<Name>,
  { showFirst }: { showFirst?: AnyView } = {},
): boolean {
  const { refusal } = currentDevice().dispatch(command, input, showFirst);
  if (refusal) showToast({ text: refusalText(refusal), tone: "error" });
  return !refusal;
}

export const retryOps = (opIds: string[]) => currentDevice().retry(opIds);
export const discardOps = (opIds: string[]) => currentDevice().discard(opIds);
export const acknowledgeRestore = () => currentDevice().acknowledgeRestore();
export const syncNow = () => currentDevice().syncNow();

/** The time on the server's clock, as well as the device knows it. */
export const serverNow = () => currentDevice().now();

/** A figure named `cents` can be written in the text as {{amount}}. */
export function refusalText({ code, figures = {} }: Refusal): string {
  const amount = figures.cents === undefined ? "" : formatMoney(figures.cents);
  return t(`refusals.${code}`, t("refusals.failed"), { ...figures, amount });
}

/** The ops of these commands that the server has not confirmed: waiting, accepted or refused. */
export function useOps<Name extends CommandName>(...commands: Name[]): OpOf<Name>[] {
  return useStatus(
    useShallow(({ outbox }) => outbox.filter(({ command }) => commands.includes(command as Name))),
  ) as OpOf<Name>[];
}

/** What the person did and the server does not have yet. */
export const isUnsent = (op: QueuedOp) => op.state === "waiting" && !commandOf(op)?.quiet;

export const hasUnsentFor = (sessionId: string) =>
  useStatus
    .getState()
    .outbox.some(
      (op) => isUnsent(op) && (op.input as { sessionId?: string }).sessionId === sessionId,
    );
