import { displayName } from "@pelada/core";
import type { Difference, PreviewLine } from "@pelada/core";
import { t } from "i18next";
import { ListRow } from "@/component/list-row";
import { Pill } from "@/component/pill";
import { nameOf } from "@/locales/names";
import { changeText, SPOT_TONES } from "./change-text";

function choiceText(line: PreviewLine, difference?: Difference): string | undefined {
  const { choice, name, standing, host } = line;
  if (choice === null) return undefined;
  if (choice === "skip" && standing === "repeated") return t("lists.preview.repeated");
  if (choice === "skip" && line.guest) return t("lists.preview.guestSkipped");
  if (choice === "guest" && difference?.hostName) return undefined;
  if (choice === "guest" && host) return t("lists.preview.noHost");
  if (choice === "nameOnly" && standing === "new") return t("lists.kinds.nameOnly");
  if (typeof choice === "string") return t(`lists.choices.${choice}`);
  const { person } = choice;
  const known = [person.name, displayName(person)].find((each) => each && each !== name);
  return known ? t("lists.preview.is", { name: known }) : undefined;
}

const SpotPill = ({ to }: Pick<Difference, "to">) =>
  to && <Pill text={t(`lists.spots.${to}`)} tone={SPOT_TONES[to]} />;

type LineProps = { line: PreviewLine; difference?: Difference; onPress: () => void };

/** A pasted name, which a tap corrects. */
export function PreviewRow({ line, difference, onPress }: LineProps) {
  const notes = [choiceText(line, difference), ...(difference ? changeText(difference) : [])];
  return (
    <ListRow
      title={line.keeper ? `${line.name} 🧤` : line.name}
      subtitle={notes.filter(Boolean).join(" · ")}
      color={line.choice === "skip" ? "muted" : undefined}
      right={
        line.choice === null ? (
          <Pill icon="help-circle" tone="warn" text={t("lists.preview.who")} />
        ) : (
          difference?.from && <SpotPill to={difference.to} />
        )
      }
      onPress={onPress}
    />
  );
}

type DifferenceProps = { difference: Difference; onFlip?: () => void };

/** A change to someone in the group, which a tap ticks or unticks. */
export function DifferenceRow({ difference, onFlip }: DifferenceProps) {
  const { person, applied, to, kind } = difference;
  if (!person) return null;
  const outcome = onFlip && to && t(`lists.change.to.${to}`);
  const notes = [
    kind === "missing" && t("lists.change.missing"),
    ...changeText(difference),
    outcome,
  ];
  return (
    <ListRow
      title={nameOf(person)}
      subtitle={notes.filter(Boolean).join(". ")}
      right={!onFlip && <SpotPill to={to} />}
      checked={onFlip && applied}
      onPress={onFlip}
    />
  );
}
