import { useMutation, useQuery } from "@tanstack/react-query";
import { dispatch, serverNow } from "@/data/ops";
import { localBilling, type PlanId } from "@/services/billing";

const billing = localBilling(serverNow);

export const useOffers = () =>
  useQuery({ queryKey: ["offers"], queryFn: () => billing.getOffers(), networkMode: "always" });

type Outcome = "granted" | "cancelled" | "nothingToRestore" | "turnedOff";

/** Pro starts only when the server has taken the grant, since it is the server that enforces it. */
async function obtain(what: PlanId | "restore"): Promise<Outcome> {
  const entitlement = await (what === "restore" ? billing.restore() : billing.purchase(what));
  if (!entitlement) return what === "restore" ? "nothingToRestore" : "cancelled";
  const refusal = await dispatch("grantPro", { until: Math.round(entitlement.proUntil) }).verdict;
  if (refusal && refusal.code !== "not_allowed") throw new Error("The grant was not recorded");
  return refusal ? "turnedOff" : "granted";
}

export const usePurchase = () => useMutation({ mutationFn: obtain, networkMode: "always" });
