import { isAnyAdminView, noticeSettingsView } from "@pelada/core";
import type { NoticeKind } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Card } from "@/component/card";
import { SectionTitle } from "@/component/section-title";
import { SwitchRow } from "@/component/switch-row";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { CalendarFeed } from "./calendar-feed";
import { PermissionOffer } from "./permission-offer";

const FOR_EVERYONE = [
  "reminder_list_open",
  "reminder_still_silent",
  "reminder_nudge",
  "reminder_game_soon",
] as const satisfies NoticeKind[];
const FOR_ADMINS = ["reminder_few_players", "reminder_few_keepers"] as const satisfies NoticeKind[];

export function NoticeSettings() {
  const { t } = useTranslation();
  const { muted, urgentByContact } = useView(noticeSettingsView);
  const kinds = useView(isAnyAdminView) ? [...FOR_EVERYONE, ...FOR_ADMINS] : FOR_EVERYONE;
  return (
    <>
      <SectionTitle title={t("notices.settings.title")} />
      <PermissionOffer evenIfRefused />
      <Card>
        <SwitchRow
          label={t("notices.settings.urgent")}
          hint={t("notices.settings.urgentHint")}
          value={urgentByContact}
          onChange={(on) => act("setUrgentByContact", { on })}
        />
      </Card>
      <SectionTitle title={t("notices.settings.reminders")} />
      <Card>
        {kinds.map((kind) => (
          <SwitchRow
            key={kind}
            label={t(`notices.reminders.${kind}`)}
            value={!muted.includes(kind)}
            onChange={(on) => act("muteReminder", { kind, muted: !on })}
          />
        ))}
      </Card>
      <CalendarFeed />
    </>
  );
}
