import { opSubjectView } from "@pelada/core";
import type { CommandName, QueuedOp } from "@pelada/core";
import { t } from "i18next";
import { View } from "react-native";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { askToConfirm } from "@/component/dialog";
import { SectionTitle } from "@/component/section-title";
import { Sheet } from "@/component/sheet";
import { Text } from "@/component/text";
import { ValueRow } from "@/component/value-row";
import { subjectText } from "@/data/op-subject";
import { discardOps, isUnsent, refusalText, retryOps, syncNow } from "@/data/ops";
import { useHeldUp, useStatus } from "@/data/status";
import { useView } from "@/data/views";

/** A whole night can be refused at once; the rest show as these are dealt with. */
const SHOWN = 20;

const labelOf = ({ command }: QueuedOp) => t(`commands.${command as CommandName}`);

export function OutboxSheet({ onClose }: { onClose: () => void }) {
  const online = useStatus((status) => status.online);
  const onlineOnly = useStatus((status) => status.onlineOnly);
  const heldUp = useHeldUp();
  const outbox = useStatus((status) => status.outbox);
  const failed = outbox.filter(({ state }) => state === "refused");
  const waiting = outbox.filter(isUnsent).map(labelOf);
  const failedIds = failed.map(({ id }) => id);

  async function discardAll() {
    const title = t("sync.discardQuestion", { count: failed.length });
    if (await askToConfirm({ title, confirm: t("sync.discard"), danger: true }))
      discardOps(failedIds);
  }

  return (
    <Sheet
      title={t("sync.title")}
      onClose={onClose}
      footer={
        failed.length > 1 ? (
          <>
            <Button title={t("sync.retryAll")} onPress={() => retryOps(failedIds)} />
            <Button
              variant="text"
              color="danger"
              title={t("sync.discardAll")}
              onPress={() => void discardAll()}
            />
          </>
        ) : (
          waiting.length > 0 && <Button title={t("sync.sendNow")} onPress={() => void syncNow()} />
        )
      }
    >
      {onlineOnly && <Banner tone="warn" text={t("sync.onlineOnly.text")} />}
      {!online && !onlineOnly && (
        <Banner
          tone="warn"
          icon={heldUp === "expired" ? "lock-closed" : "cloud-offline"}
          title={t(heldUp ? `sync.${heldUp}` : "sync.offline")}
          text={t(heldUp ? `sync.${heldUp}Text` : "sync.offlineText")}
        />
      )}
      {failed.length + waiting.length === 0 && <Banner tone="success" text={t("sync.allSent")} />}
      {failed.length > 0 && <SectionTitle title={t("sync.failedTitle")} />}
      {failed.slice(0, SHOWN).map((op) => (
        <FailedOp key={op.id} op={op} />
      ))}
      {failed.length > SHOWN && (
        <Text variant="caption">{t("sync.more", { count: failed.length - SHOWN })}</Text>
      )}
      {waiting.length > 0 && <SectionTitle title={t("sync.waitingTitle")} />}
      {[...new Set(waiting)].map((label) => (
        <ValueRow
          key={label}
          label={label}
          value={String(waiting.filter((each) => each === label).length)}
        />
      ))}
    </Sheet>
  );
}

function FailedOp({ op }: { op: QueuedOp }) {
  const subject = subjectText(useView(opSubjectView, op.input as object));
  return (
    <Card>
      <View>
        <Text variant="strong">{labelOf(op)}</Text>
        {!!subject && <Text variant="caption">{subject}</Text>}
      </View>
      <Text variant="caption" color="danger">
        {refusalText(op.refusal ?? { code: "failed" })}
      </Text>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          small
          variant="text"
          color="danger"
          title={t("sync.discard")}
          onPress={() => discardOps([op.id])}
        />
        <Button
          small
          variant="outline"
          title={t("common.retry")}
          onPress={() => retryOps([op.id])}
        />
      </View>
    </Card>
  );
}
