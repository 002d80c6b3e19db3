import { noticeSettingsView, reminderSwitchesView } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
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
  const navigation = useNavigation();
  const { urgentByContact, mailOff } = useView(noticeSettingsView);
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
        <SwitchRow
          label={t("notices.settings.mail")}
          hint={t("notices.settings.mailHint")}
          value={!mailOff}
          onChange={(on) => act("setRemindersByMail", { on })}
        />
        <Button
          variant="text"
          title={t("settings.contacts.see")}
          onPress={() => navigation.navigate("Contacts")}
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
