import { asSeen, pixCardView, type CardState } from "@pelada/core";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import type { Tone } from "@/component/colors";
import { PixCard } from "@/component/pix-card";
import { Text } from "@/component/text";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { chargeTitle } from "./charge-text";
import { ClaimButtons } from "./claim-buttons";

const TONES: Record<CardState, Tone> = {
  open: "pending",
  rejected: "danger",
  claimed: "action",
  paid: "going",
  nothingDue: "pending",
};

type Props = { groupId: string; cardId: string };

/** A Pix card for some of one person's charges, which only they and the admins have. */
export const ChargeCard = memo(function ChargeCard({ groupId, cardId }: Props) {
  const { t } = useTranslation();
  const card = useView(pixCardView, groupId, cardId);
  if (!card) return null;
  const { state, cents, lines, group, payer } = card;
  const unpaid = state === "open" || state === "rejected";
  const paying = unpaid && card.canClaim;
  const payee = group.pixKey
    ? { key: group.pixKey, name: group.payeeName ?? group.name, city: group.city }
    : null;
  const titles = lines.map(({ charge, guest }) => chargeTitle(charge, guest));
  const claim = () =>
    act("claimPixCard", { groupId, cardId, charges: lines.map(({ charge }) => asSeen(charge)) });

  return (
    <PixCard
      cents={cents}
      description={[nameOf(payer), titles.join(", ")].filter(Boolean).join(" - ")}
      payee={paying ? payee : null}
      folded={!paying && state !== "claimed"}
      state={{ text: t(`money.cardStates.${state}`), tone: TONES[state] }}
    >
      {paying && !payee && <Banner tone="warn" text={t("refusals.no_pix_key")} />}
      {paying && payee && card.keyChanged && <Banner tone="warn" text={t("money.keyChanged")} />}
      {paying && <Button variant="going" title={t("money.iPaid")} onPress={claim} />}
      {state === "claimed" &&
        (card.canAnswer ? (
          <ClaimButtons groupId={groupId} cardId={cardId} name={nameOf(payer)} cents={cents} />
        ) : (
          <Text variant="caption">{t("money.adminWillCheck")}</Text>
        ))}
    </PixCard>
  );
});
