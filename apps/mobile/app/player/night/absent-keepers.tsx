import { listView } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import type { NightIds } from "./ids";

/** "Marcar todos" leaves hired keepers out, so the draw would quietly go without them. */
export function AbsentKeepers({ groupId, sessionId }: NightIds) {
  const { t } = useTranslation();
  const hired = useView(listView, groupId, sessionId)?.hired ?? [];
  return hired
    .filter(({ checkedIn }) => !checkedIn)
    .map(({ person }) => (
      <Banner
        key={person.id}
        tone="warn"
        icon="hand-left"
        text={t("night.draw.keeperAbsent", { name: nameOf(person) })}
        action={{
          label: t("night.draw.keeperArrived"),
          onPress: () =>
            act("checkIn", { groupId, sessionId, membershipId: person.id, checkedIn: true }),
        }}
      />
    ));
}
