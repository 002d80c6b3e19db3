import { MEANINGS } from "@pelada/core";
import type { Clarified, Meaning, Preview } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { Card } from "@/component/card";
import { ChoiceChips } from "@/component/chip";
import { Text } from "@/component/text";

type Props = { preview: Preview; onClarify: (clarified: Clarified) => void };

/** What the text alone does not settle. Each answer has the list read again. */
export function PreviewQuestions({ preview, onClarify }: Props) {
  const { t } = useTranslation();
  const { headings, isRoster, seating, setsBilling, entries } = preview;
  const meanings = new Map(
    headings.flatMap(({ text, meaning }) => (meaning ? [[text, meaning]] : [])),
  );
  const said = { meanings, isRoster: isRoster ?? undefined };
  return (
    <>
      {seating &&
        headings.map(({ text, meaning, names }) => (
          <Card key={text}>
            <Text variant="strong">{t("lists.preview.heading", { heading: text })}</Text>
            <Text variant="caption">{names.join(", ")}</Text>
            <ChoiceChips
              wrap
              hideLabel
              label={t("lists.preview.heading", { heading: text })}
              options={(Object.keys(MEANINGS) as Meaning[]).map((value) => ({
                value,
                label: t(`lists.meanings.${value}`),
              }))}
              value={meaning}
              onChange={(chosen) =>
                onClarify({ ...said, meanings: new Map(meanings).set(text, chosen) })
              }
            />
          </Card>
        ))}
      {seating && isRoster !== null && (
        <Banner
          text={t(isRoster ? "lists.preview.roster" : "lists.preview.signUp")}
          action={{
            label: t(isRoster ? "lists.preview.allGoing" : "lists.preview.noneAnswered"),
            onPress: () => onClarify({ ...said, isRoster: !isRoster }),
          }}
        />
      )}
      {!setsBilling && entries.some(({ billing }) => billing && billing !== "daily") && (
        <Banner text={t("lists.preview.ownerSetsBilling")} />
      )}
    </>
  );
}
