import { noticeSettingsView, reminderSwitchesView } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Card } from "@/component/card";
import { SectionTitle } from "@/component/section-title";
import { SwitchRow } from "@/component/switch-row";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { languageOf } from "@/locales";
import { CalendarFeed } from "./calendar-feed";
import { PermissionOffer } from "./permission-offer";

export function NoticeSettings() {
  const { t, i18n } = useTranslation();
  const { urgentByContact } = useView(noticeSettingsView);
  const reminders = useView(reminderSwitchesView, languageOf(i18n));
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
        {reminders.map(({ kind, label, on }) => (
          <SwitchRow
            key={kind}
            label={label}
            value={on}
            onChange={(wanted) => act("muteReminder", { kind, muted: !wanted })}
          />
        ))}
      </Card>
      <CalendarFeed />
    </>
  );
}
