import { PaywallScreen } from "./paywall";

export const plansRoutes = {
  Paywall: { screen: PaywallScreen, linking: "pro" },
};
