import { reconcile } from "@pelada/core";
import type { Choice, Clarified, Difference, Preview, PreviewLine, Reconciled } from "@pelada/core";
import { useMemo, useState } from "react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { ListRow } from "@/component/list-row";
import { Pane } from "@/component/screen";
import { SectionTitle } from "@/component/section-title";
import { Text } from "@/component/text";
import { newId } from "@/services/ids";
import { ChoiceSheet } from "./choice-sheet";
import { PreviewQuestions } from "./preview-questions";
import { DifferenceRow, PreviewRow } from "./preview-row";

type Props = {
  preview: Preview;
  onChange: (preview: Preview) => void;
  onClarify: (clarified: Clarified) => void;
  onAccept: (reconciled: Reconciled) => void;
  onClose: () => void;
};

type RowsProps = {
  title: "unsure" | "asked" | "changed" | "new" | "matched";
  rows: ReactNode[];
  right?: ReactNode;
};

function Rows({ title, rows, right }: RowsProps) {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  return (
    <>
      <SectionTitle title={t(`lists.preview.${title}`, { total: rows.length })} right={right} />
      <Card flush>{rows}</Card>
    </>
  );
}

export function PastePreview({ preview, onChange, onClarify, onAccept, onClose }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState<number | null>(null);
  const [flipped, setFlipped] = useState<ReadonlySet<string>>(new Set());
  const reconciled = useMemo(() => reconcile(preview, newId, flipped), [preview, flipped]);
  const { differences, reorders } = reconciled;
  const { entries, skipped, seating } = preview;
  const asked = asking === null ? undefined : entries[asking];
  const open = entries.filter(({ choice }) => choice === null).length;
  const unread = !!seating && preview.headings.some(({ meaning }) => meaning === null);
  const doubts = differences.filter(({ doubt }) => doubt);
  const applied = differences.filter((each) => each.applied);
  const changes = applied.length + Number(reorders);

  const choose = (choice: Choice) => {
    onChange({
      ...preview,
      entries: entries.map((line) => (line === asked ? { ...line, choice } : line)),
    });
    setAsking(null);
  };
  const flip = (keys: string[]) =>
    setFlipped(
      new Set([...flipped, ...keys].filter((key) => flipped.has(key) !== keys.includes(key))),
    );
  const differenceRow = (difference: Difference) => (
    <DifferenceRow
      key={difference.key}
      difference={difference}
      onFlip={difference.kind === "knockOn" ? undefined : () => flip([difference.key])}
    />
  );
  const lineRows = (wanted: (line: PreviewLine, changes: boolean) => boolean) =>
    entries.flatMap((line, index) => {
      const own = differences.filter((each) => each.kind === "line" && each.line === index);
      const difference = own.find(({ doubt }) => !doubt);
      if (!wanted(line, !!difference) || (own.length > 0 && !difference)) return [];
      return <PreviewRow key={index} {...{ line, difference }} onPress={() => setAsking(index)} />;
    });

  const onlyAdds = !seating && applied.every(({ person }) => person === null);
  const footer = unread ? (
    <Button disabled title={t("lists.preview.explainFirst")} onPress={onClose} />
  ) : open > 0 ? (
    <Button
      title={t("lists.preview.settle", { count: open })}
      onPress={() => setAsking(entries.findIndex(({ choice }) => choice === null))}
    />
  ) : changes > 0 ? (
    <Button
      variant="going"
      title={t(onlyAdds ? "lists.preview.add" : "lists.preview.apply", { count: changes })}
      onPress={() => onAccept(reconciled)}
    />
  ) : (
    <Button title={t("common.done")} onPress={onClose} />
  );
  const unticked = doubts.flatMap(({ key, applied }) => (applied ? [] : key));

  return (
    <Pane footer={footer}>
      {!unread && !reorders && open + differences.length === 0 ? (
        <Banner tone="success" text={t("lists.preview.nothing")} />
      ) : (
        <Text variant="caption">{t("lists.preview.text", { count: entries.length })}</Text>
      )}
      <PreviewQuestions preview={preview} onClarify={onClarify} />
      <Rows
        title="unsure"
        rows={lineRows(({ standing }) => standing === "unsure" || standing === "repeated")}
      />
      <Rows
        title="asked"
        rows={doubts.map(differenceRow)}
        right={
          unticked.length > 1 && (
            <Button
              small
              variant="text"
              title={t("members.many.all")}
              onPress={() => flip(unticked)}
            />
          )
        }
      />
      <Rows
        title="changed"
        rows={[
          ...lineRows(({ standing }, changes) => standing === "matched" && changes),
          ...differences.filter(({ kind, doubt }) => kind !== "line" && !doubt).map(differenceRow),
          ...(reorders
            ? [<ListRow key="order" icon="swap-vertical" title={t("lists.change.order")} />]
            : []),
        ]}
      />
      <Rows title="new" rows={lineRows(({ standing }) => standing === "new")} />
      <Rows
        title="matched"
        rows={lineRows(({ standing }, changes) => standing === "matched" && !changes)}
      />
      {skipped.length > 0 && (
        <>
          <SectionTitle title={t("lists.preview.skipped", { total: skipped.length })} />
          <Card>
            <Text variant="caption">{skipped.join("\n")}</Text>
          </Card>
        </>
      )}
      {asked && (
        <ChoiceSheet
          line={asked}
          preview={preview}
          forGame={!!seating}
          onChoose={choose}
          onClose={() => setAsking(null)}
        />
      )}
    </Pane>
  );
}
