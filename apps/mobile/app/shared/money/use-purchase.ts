import { useMutation, useQuery } from "@tanstack/react-query";
import { discardOps, dispatch, serverNow } from "@/data/ops";
import { currentDevice } from "@/data/status";
import { localBilling, type PlanId } from "@/services/billing";

const billing = localBilling(serverNow, () => currentDevice().userId);

export const useOffers = () =>
  useQuery({ queryKey: ["offers"], queryFn: () => billing.getOffers(), networkMode: "always" });

type Outcome = "granted" | "cancelled" | "nothingToRestore" | "turnedOff";

/** Pro starts only when the server has taken the grant, since it is the server that enforces it. */
async function obtain(what: PlanId | "restore"): Promise<Outcome> {
  const entitlement = await (what === "restore" ? billing.restore() : billing.purchase(what));
  if (!entitlement) return what === "restore" ? "nothingToRestore" : "cancelled";
  const { id, verdict } = dispatch("grantPro", { until: Math.round(entitlement.proUntil) });
  const refusal = await verdict;
  if (!refusal) return "granted";
  // The Paywall says why, and is where to try again.
  discardOps([id]);
  if (refusal.code !== "not_allowed") throw new Error("The grant was not recorded");
  return "turnedOff";
}

export const usePurchase = () => useMutation({ mutationFn: obtain, networkMode: "always" });
