import { Suspense } from "react";
import type { ReactNode } from "react";
import { Loading } from "./loading";

/** Stands in for a part of a screen while the history that it shows comes from the disk. */
export function UntilRead({ children }: { children: ReactNode }) {
  return <Suspense fallback={<Loading />}>{children}</Suspense>;
}
