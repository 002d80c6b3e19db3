import { displayName, newAnswerOf } from "@pelada/core";
import type { ListAnswer, PreviewLine } from "@pelada/core";
import { t } from "i18next";
import type { Tone } from "@/component/colors";
import { ListRow } from "@/component/list-row";
import { Pill } from "@/component/pill";

const TONES: Record<ListAnswer, Tone> = {
  in: "going",
  waitlist: "warn",
  out: "danger",
  maybe: "pending",
  none: "pending",
};

function choiceText({ choice, name }: PreviewLine): string | undefined {
  if (choice === null) return undefined;
  if (typeof choice === "string") return t(`lists.choices.${choice}`);
  const { person } = choice;
  const known = [person.name, displayName(person)].find((each) => each && each !== name);
  return known ? t("lists.preview.is", { name: known }) : undefined;
}

function Outcome({ line }: { line: PreviewLine }) {
  const { choice, answer } = line;
  if (choice === "skip") return null;
  const holds = typeof choice === "object" && !!choice?.answered && !newAnswerOf(line);
  return holds ? (
    <Pill text={t("lists.preview.same")} />
  ) : (
    <Pill text={t(`lists.answers.${answer}`)} tone={TONES[answer]} />
  );
}

type Props = { line: PreviewLine; forGame: boolean; onPress: () => void };

export function PreviewRow({ line, forGame, onPress }: Props) {
  const question = line.choice === null && (
    <Pill icon="help-circle" tone="warn" text={t("lists.preview.who")} />
  );
  return (
    <ListRow
      title={line.keeper ? `${line.name} 🧤` : line.name}
      subtitle={choiceText(line)}
      color={line.choice === "skip" ? "muted" : undefined}
      right={question || (forGame && <Outcome line={line} />)}
      onPress={onPress}
    />
  );
}
