import { groupLinksView } from "@pelada/core";
import type { Session } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { askToConfirm } from "@/component/dialog";
import { ListRow } from "@/component/list-row";
import { Sheet } from "@/component/sheet";
import { SwitchRow } from "@/component/switch-row";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { dayAndMonth } from "@/locales/dates";
import { nameOf } from "@/locales/names";
import { newId } from "@/services/ids";

type Props = { groupId: string; onOpen: (membershipId: string) => void };

/** For an admin: who answers by link, the switch for it, and replacing a game's link. */
export function GroupLinks({ groupId, onOpen }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { enabled, games, people } = useView(groupLinksView, groupId);
  const count = people.length;
  const summary = count > 0 ? t("links.people", { count }) : t("links.nobody");

  async function replace({ id: sessionId }: Session) {
    const sure = await askToConfirm({
      title: t("links.replace.title"),
      text: t("links.replace.text"),
      confirm: t("links.replace.action"),
    });
    if (sure && act("replaceListLink", { groupId, sessionId, key: newId() }))
      showToast({ text: t("links.replace.done") });
  }

  return (
    <>
      <Card flush>
        <ListRow
          icon="link"
          title={t("links.title")}
          subtitle={enabled ? summary : t("links.off")}
          onPress={() => setOpen(true)}
        />
      </Card>
      {open && (
        <Sheet title={t("links.title")} onClose={() => setOpen(false)}>
          <SwitchRow
            label={t("links.enabled")}
            hint={t("links.enabledHint")}
            value={enabled}
            onChange={(on) => act("setListLinks", { groupId, enabled: on })}
          />
          {enabled && <Text variant="label">{summary}</Text>}
          {enabled && count > 0 && (
            <Card flush>
              {people.map(({ person, how }) => (
                <ListRow
                  key={person.id}
                  title={nameOf(person)}
                  subtitle={t(`links.how.${how}`)}
                  onPress={() => {
                    setOpen(false);
                    onOpen(person.id);
                  }}
                />
              ))}
            </Card>
          )}
          {enabled &&
            games.map((game) => (
              <Button
                key={game.id}
                small
                variant="outline"
                icon="refresh"
                title={t("links.replace.open", { when: dayAndMonth(game.date) })}
                onPress={() => void replace(game)}
              />
            ))}
        </Sheet>
      )}
    </>
  );
}
