import { canOfferWeekly, moneyText } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { ChoiceChips } from "@/component/chip";
import { Field } from "@/component/field";
import { Pill } from "@/component/pill";
import { Sheet } from "@/component/sheet";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { useDraft } from "@/data/drafts";
import { dispatch, useOps } from "@/data/ops";
import { useView } from "@/data/views";
import { priceIn } from "./price-sheet";

type Props = {
  groupId: string;
  sessionId: string;
  keeper: { id: string; name: string; priceCents: number };
};

/** Asks a keeper to play every week, from this game or the first one after it that they can. */
export function OfferWeekly(props: Props) {
  const { t } = useTranslation();
  const { sessionId, keeper } = props;
  const [open, setOpen] = useState(false);
  const possible = useView(canOfferWeekly, sessionId, keeper.id);
  const sending = useOps("offerWeeklyBooking").some(
    ({ input, state }) => input.keeperId === keeper.id && state !== "refused",
  );
  if (!possible) return null;
  if (sending) return <Pill icon="cloud-upload-outline" text={t("keepers.game.sending")} />;
  return (
    <>
      <Button
        variant="outline"
        icon="repeat"
        title={t("bookings.weekly.offer")}
        onPress={() => setOpen(true)}
      />
      {open && <OfferSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function OfferSheet({ groupId, sessionId, keeper, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const [text, setText] = useDraft(`weekly/${keeper.id}`, moneyText(keeper.priceCents));
  const [billing, setBilling] = useState<"byGame" | "byMonth">("byGame");
  const priceCents = priceIn(text);

  async function send() {
    if (!priceCents) return;
    const terms = { keeperId: keeper.id, priceCents, monthly: billing === "byMonth" };
    const { verdict } = dispatch("offerWeeklyBooking", { groupId, sessionId, ...terms });
    onClose();
    if (!(await verdict)) showToast({ text: t("bookings.weekly.sent"), tone: "success" });
  }

  return (
    <Sheet
      title={t("bookings.weekly.title")}
      onClose={onClose}
      footer={
        <Button
          title={t("bookings.weekly.send")}
          disabled={!priceCents}
          onPress={() => void send()}
        />
      }
    >
      <Text color="muted">{t("bookings.weekly.offerText", { name: keeper.name })}</Text>
      <Field
        label={t("keepers.profile.price")}
        error={priceCents ? undefined : t("keeperMode.form.badPrice")}
        prefix="R$"
        inputMode="decimal"
        maxLength={20}
        value={text}
        onChangeText={setText}
      />
      <ChoiceChips
        wrap
        label={t("bookings.weekly.billing")}
        options={(["byGame", "byMonth"] as const).map((value) => ({
          value,
          label: t(`bookings.weekly.${value}`),
        }))}
        value={billing}
        onChange={setBilling}
      />
    </Sheet>
  );
}
