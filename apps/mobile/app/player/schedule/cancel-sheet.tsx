import {
  cleanText,
  gameCancellationFee,
  gameCancellationRefund,
  MAX_REASON_LENGTH,
} from "@pelada/core";
import type { Session } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { ChoiceChips } from "@/component/chip";
import { Field } from "@/component/field";
import { Sheet } from "@/component/sheet";
import { Text } from "@/component/text";
import { useView } from "@/data/views";
import { KeeperFee } from "./keeper-fee";
import { cancelGame } from "./news";
import type { ChangeProps } from "./news";
import { whenText } from "@/app/shared/schedule/wording";
import { useDraft } from "@/data/drafts";

const USUAL_REASONS = ["rain", "holiday", "court", "few"] as const;

type Props = ChangeProps & { game: Session; holiday: string | null };

export function CancelSheet({ frame, game, holiday, onClose, onDone }: Props) {
  const { t } = useTranslation();
  const reasons = USUAL_REASONS.map((key) => t(`schedule.cancel.reasons.${key}`));
  const [reason, setReason] = useDraft(
    `cancel/${game.id}`,
    holiday ? t("schedule.cancel.reasons.holiday") : "",
  );
  const feeCents = useView(gameCancellationFee, game.id);
  const refundCents = useView(gameCancellationRefund, game.id);
  const cancel = () => {
    const news = cancelGame(frame.group, game, cleanText(reason), feeCents);
    if (news) onDone(news);
  };

  return (
    <Sheet
      title={t("schedule.cancel.title")}
      subtitle={whenText(game)}
      dirty={!!reason && !reasons.some((usual) => usual === reason)}
      onClose={onClose}
      footer={<Button variant="danger" title={t("schedule.cancel.confirm")} onPress={cancel} />}
    >
      <KeeperFee cents={feeCents} refundCents={refundCents} />
      <ChoiceChips
        wrap
        hideLabel
        tone="action"
        label={t("schedule.cancel.usualReasons")}
        options={reasons.map((value) => ({ value, label: value }))}
        value={reason}
        onChange={setReason}
      />
      <Field
        label={t("schedule.cancel.reason")}
        placeholder={t("common.optional")}
        maxLength={MAX_REASON_LENGTH}
        value={reason}
        onChangeText={setReason}
      />
      <Text variant="caption">{t("schedule.cancel.effects")}</Text>
    </Sheet>
  );
}
