import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { InFront } from "./toast";

/** Goes around each screen of a navigator, since sign-in's parts must do without its hooks. */
export function MarkedInFront({ children }: { children: ReactNode }) {
  return <InFront value={useIsFocused()}>{children}</InFront>;
}
