import { changesSomething } from "@pelada/core";
import type { Choice, Preview } from "@pelada/core";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Pane } from "@/component/screen";
import { SectionTitle } from "@/component/section-title";
import { Text } from "@/component/text";
import { ChoiceSheet } from "./choice-sheet";
import { PreviewRow } from "./preview-row";

type Props = {
  preview: Preview;
  forGame: boolean;
  onChange: (preview: Preview) => void;
  onAccept: () => void;
  onClose: () => void;
};

export function PastePreview({ preview, forGame, onChange, onAccept, onClose }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState<number | null>(null);
  const { entries, skipped } = preview;
  const asked = asking === null ? undefined : entries[asking];
  const open = entries.filter(({ choice }) => choice === null).length;
  const changes = entries.filter((line) =>
    forGame ? changesSomething(line) : line.choice === "nameOnly",
  ).length;

  const choose = (choice: Choice) => {
    onChange({
      ...preview,
      entries: entries.map((line) => (line === asked ? { ...line, choice } : line)),
    });
    setAsking(null);
  };
  const footer =
    open > 0 ? (
      <Button
        title={t("lists.preview.settle", { count: open })}
        onPress={() => setAsking(entries.findIndex(({ choice }) => choice === null))}
      />
    ) : changes > 0 ? (
      <Button
        variant="going"
        title={t(forGame ? "lists.preview.apply" : "lists.preview.add", { count: changes })}
        onPress={onAccept}
      />
    ) : (
      <Button title={t("common.done")} onPress={onClose} />
    );

  return (
    <Pane footer={footer}>
      {open + changes === 0 ? (
        <Banner tone="success" text={t("lists.preview.nothing")} />
      ) : (
        <Text variant="caption">{t("lists.preview.text", { count: entries.length })}</Text>
      )}
      {forGame && preview.isRoster && entries.some(({ answer }) => answer === "none") && (
        <Banner text={t("lists.preview.roster")} />
      )}
      {(["unsure", "new", "matched"] as const).map((standing) => {
        const rows = entries.flatMap((line, index) =>
          line.standing === standing ? (
            <PreviewRow
              key={index}
              line={line}
              forGame={forGame}
              onPress={() => setAsking(index)}
            />
          ) : (
            []
          ),
        );
        return (
          rows.length > 0 && (
            <Fragment key={standing}>
              <SectionTitle title={t(`lists.preview.${standing}`, { total: rows.length })} />
              <Card flush>{rows}</Card>
            </Fragment>
          )
        );
      })}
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
          forGame={forGame}
          onChoose={choose}
          onClose={() => setAsking(null)}
        />
      )}
    </Pane>
  );
}
