import { csvOf, foldText, proUntilView, SHEETS, sheetView } from "@pelada/core";
import type { Group, SheetName } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/component/card";
import { ListRow } from "@/component/list-row";
import { Pill } from "@/component/pill";
import { Sheet } from "@/component/sheet";
import { showToast } from "@/component/toast";
import { useStatus } from "@/data/status";
import { loadView, useView } from "@/data/views";
import { shareCsv } from "@/services/files";

const ICONS = { finance: "cash", attendance: "checkmark-done", statistics: "podium" } as const;

const fileName = (title: string) =>
  `${foldText(title)
    .slice(-80)
    .replace(/[^a-z\d]+/g, "-")}.csv`;

export function ExportCsv({ group }: { group: Group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pro = useView(proUntilView) !== null;
  // A file made from part of the history would look complete and be wrong.
  const incomplete = useStatus((status) => status.loadingAdminHistory);
  const [open, setOpen] = useState(false);

  async function save(name: SheetName) {
    try {
      const sheet = await loadView(sheetView, group.id, name, {
        ...t("plans.words", { returnObjects: true }),
        ...t("money.status", { returnObjects: true }),
      });
      await shareCsv(
        fileName(`Pelada ${group.name} ${t(`plans.sheets.${name}`)}`),
        await csvOf(sheet),
      );
    } catch {
      showToast({ text: t("plans.exportFailed"), tone: "error" });
    }
  }

  return (
    <>
      <Card flush>
        <ListRow
          icon="download-outline"
          title={t("plans.export")}
          right={!pro && <Pill text="Pro" tone="done" icon="star" />}
          onPress={() => (pro ? setOpen(true) : navigation.navigate("Paywall"))}
        />
      </Card>
      <Sheet
        flush
        visible={open}
        title={t("plans.export")}
        subtitle={t(incomplete ? "plans.historyLoading" : "plans.exportHint")}
        onClose={() => setOpen(false)}
      >
        {SHEETS.map((name) => (
          <ListRow
            key={name}
            icon={ICONS[name]}
            title={t(`plans.sheets.${name}`)}
            disabled={incomplete}
            onPress={() => void save(name)}
          />
        ))}
      </Sheet>
    </>
  );
}
