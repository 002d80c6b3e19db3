import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/component/empty-state";
import { Header } from "@/component/header";
import { Loading } from "@/component/loading";
import { Screen } from "@/component/screen";
import { useStatus } from "@/data/status";

type Props = {
  title: string;
  reason:
    | "missing"
    | "cancelled"
    | "adminsOnly"
    | "tooFew"
    | "gathering"
    | "playing"
    | "over"
    | "noResults";
  children?: ReactNode;
};

/** Stands in for a screen of the night that has nothing to show, and says why. */
export function NoNight({ title, reason, children }: Props) {
  const { t } = useTranslation();
  const loading = useStatus((status) => status.loadingHistory && status.online);
  return (
    <Screen header={<Header title={title} />}>
      {reason === "missing" && loading ? (
        <Loading />
      ) : (
        <EmptyState
          picture="pitch"
          title={t(`night.nothing.${reason}.title`)}
          text={t(`night.nothing.${reason}.text`)}
        >
          {children}
        </EmptyState>
      )}
    </Screen>
  );
}
