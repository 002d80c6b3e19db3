import {
  chargingView,
  formatMoney,
  personLinksView,
  personPathOf,
  secretIdFrom,
} from "@pelada/core";
import type { Membership } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { readView, useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { newId } from "@/services/ids";
import { serverAddress } from "@/services/server-address";
import { shareText } from "@/services/sharing";

/** Shares a debtor's own payment page, with the amount, as a text for WhatsApp. */
export function ChargeButton({ person }: { person: Membership }) {
  const { t } = useTranslation();
  function charge() {
    const due = readView(chargingView, person.id);
    if (!due) return;
    const { group, payer, asked, cents } = due;
    const key = newId();
    if (!act("makePayLink", { groupId: group.id, membershipId: payer.id, key, asked })) return;
    const link = serverAddress + personPathOf("pay", secretIdFrom(key));
    const amount = formatMoney(cents);
    void shareText(t("links.chargeText", { name: nameOf(payer), group: group.name, amount, link }));
  }
  return (
    <Button
      small
      variant="text"
      color="action"
      title={t("links.charge")}
      label={t("links.chargeLabel", { name: nameOf(person) })}
      onPress={charge}
    />
  );
}

export function EndPayLinks({ person }: { person: Membership }) {
  const { t } = useTranslation();
  const { hasPayLinks } = useView(personLinksView, person.id);
  if (!hasPayLinks) return null;
  function end() {
    if (!act("endPayLinks", { groupId: person.groupId, membershipId: person.id })) return;
    showToast({ text: t("links.payLinksEnded", { name: nameOf(person) }) });
  }
  return (
    <Button small variant="text" color="danger" title={t("links.endPayLinks")} onPress={end} />
  );
}
