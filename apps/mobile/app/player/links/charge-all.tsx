import { allDueView, formatMoney, formatPixKey, groupView } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { readView, useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { shareText } from "@/services/sharing";

/** One text for the group's WhatsApp. It has the key and no links, since each is one person's. */
export function ChargeAll({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const due = useView(allDueView, groupId);
  if (due.length < 2) return null;
  function share() {
    const group = readView(groupView, groupId)?.group;
    if (!group) return;
    const { name, pixKey, payeeName } = group;
    const lines = due.map(({ payer, cents }) => `- ${nameOf(payer)}: ${formatMoney(cents)}`);
    const pix = pixKey && ["Pix: " + formatPixKey(pixKey), payeeName].filter(Boolean).join("\n");
    const parts = [t("links.chargeAllText", { group: name }), lines.join("\n"), pix];
    void shareText(parts.filter(Boolean).join("\n\n"));
  }
  return (
    <Button
      small
      variant="outline"
      color="going"
      icon="logo-whatsapp"
      title={t("links.chargeAll", { count: due.length })}
      onPress={share}
    />
  );
}
