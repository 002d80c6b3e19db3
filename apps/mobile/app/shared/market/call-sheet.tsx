import type { Call, CallFields, GameKeepers, KeeperSlot } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { askToConfirm } from "@/component/dialog";
import { Sheet } from "@/component/sheet";
import { Text } from "@/component/text";
import { act } from "@/data/ops";
import { dateAndTime } from "@/locales/dates";
import { CallInputs, useCallForm } from "./call-form";
import { openAndShare, saveCall } from "./share-call";

interface Props {
  keepers: GameKeepers;
  slot: KeeperSlot;
  /** The slot's open call, which is then changed under the same link. */
  call?: Call;
  /** Called once it has been shared, after `onClose`. */
  onShared?: () => void;
  onClose: () => void;
}

export function CallSheet({ keepers: { game, group }, slot, call, onShared, onClose }: Props) {
  const { t } = useTranslation();
  const form = useCallForm(game, call);
  const submit = (work: (fields: CallFields) => void) => () =>
    void form.handleSubmit((fields) => {
      onClose();
      work(fields);
    })();
  const share = submit((fields) => {
    openAndShare(game, slot, fields, call?.id);
    onShared?.();
  });

  async function end(callId: string) {
    const question = { title: t("market.call.closeTitle"), text: t("market.call.closeText") };
    onClose();
    if (await askToConfirm({ ...question, confirm: t("market.call.close"), danger: true }))
      act("closeCall", { groupId: group.id, callId });
  }

  return (
    <Sheet
      title={t("market.call.title")}
      subtitle={`${dateAndTime(game.date, game.startTime)} · ${game.venueName}`}
      onClose={onClose}
      footer={
        <Button
          variant="going"
          icon="share-social"
          title={t("market.call.share")}
          onPress={share}
        />
      }
    >
      {!call && <Text color="muted">{t("market.call.text")}</Text>}
      <CallInputs form={form} city={group.city} />
      {call && (
        <>
          <Button
            variant="outline"
            title={t("common.save")}
            onPress={submit((fields) => saveCall(game, slot, call.id, fields))}
          />
          <Button
            variant="text"
            color="danger"
            title={t("market.call.close")}
            onPress={() => void end(call.id)}
          />
        </>
      )}
    </Sheet>
  );
}
