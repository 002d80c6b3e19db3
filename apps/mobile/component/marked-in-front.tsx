import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { InFront } from "./toast";
import { UntilRead } from "./until-read";

/** Goes around each screen of a navigator, since sign-in's parts must do without its hooks. */
export function MarkedInFront({ children }: { children: ReactNode }) {
  return (
    <InFront value={useIsFocused()}>
      <UntilRead>{children}</UntilRead>
    </InFront>
  );
}
