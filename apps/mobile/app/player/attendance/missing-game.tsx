import { useTranslation } from "react-i18next";
import { EmptyState } from "@/component/empty-state";
import { Loading } from "@/component/loading";
import { useStatus } from "@/data/status";

/** A past game arrives with the history, so it may only be late. */
export function MissingGame({ text }: { text?: string }) {
  const { t } = useTranslation();
  const loading = useStatus(({ online, loadingHistory }) => online && loadingHistory);
  if (loading) return <Loading />;
  return (
    <EmptyState
      picture="pitch"
      title={t("attendance.missing.title")}
      text={text ?? t("attendance.missing.text")}
    />
  );
}
