import { byName, canBeGuest } from "@pelada/core";
import type { Choice, Membership, Preview, PreviewLine } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/component/avatar";
import { ListRow } from "@/component/list-row";
import { nameOf } from "@/locales/names";
import { PersonPicker } from "./person-picker";
import { whoIs } from "./who-is";

const ICONS = {
  nameOnly: "person-add-outline",
  guest: "ticket-outline",
  skip: "close-circle-outline",
} as const;

type Props = {
  line: PreviewLine;
  preview: Preview;
  forGame: boolean;
  onChoose: (choice: Choice) => void;
  onClose: () => void;
};

/** Says who a pasted name is: the likely people first, then someone new, then everyone else. */
export function ChoiceSheet({ line, preview, forGame, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const taken = new Set(
    preview.entries.filter((other) => other !== line).map(({ choice }) => choice),
  );
  const likely = line.candidates.filter((each) => !taken.has(each));
  const others = preview.everyone.filter((each) => !taken.has(each) && !likely.includes(each));
  const hostOf = ({ person }: { person: Membership }) =>
    preview.everyone.find((each) => each.person.id === person.hostId)?.person;
  const ways = (["nameOnly", "guest", "skip"] as const).filter(
    (way) => way !== "guest" || (forGame && canBeGuest(line)),
  );
  return (
    <PersonPicker
      title={t("lists.whoIs", { name: line.name })}
      options={others.sort(
        (a, b) => Number(b.person.active) - Number(a.person.active) || byName(a.person, b.person),
      )}
      describe={(each) => whoIs(each.person, hostOf(each))}
      onPick={onChoose}
      onClose={onClose}
    >
      {likely.map((each) => (
        <ListRow
          key={each.person.id}
          left={<Avatar name={nameOf(each.person)} />}
          title={nameOf(each.person)}
          subtitle={whoIs(each.person, hostOf(each))}
          onPress={() => onChoose(each)}
        />
      ))}
      {ways.map((way) => (
        <ListRow
          key={way}
          icon={ICONS[way]}
          title={t(`lists.choices.${way}`)}
          onPress={() => onChoose(way)}
        />
      ))}
    </PersonPicker>
  );
}
