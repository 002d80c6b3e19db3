import type { ChangePreview } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/component/banner";
import { Pill } from "@/component/pill";
import { Text } from "@/component/text";
import { cancelledText, displacedText, someDetails, whenText } from "@/app/shared/schedule/wording";

/** Each game as it would be, and what it was. */
export function MovesPreview({ moves }: Pick<ChangePreview, "moves">) {
  const { t } = useTranslation();
  return moves.map(({ before, after, changed, displaced }) => {
    const rest = changed.filter((detail) => detail !== "date" && detail !== "startTime");
    const cancelled = after.cancelledAt !== null;
    return (
      <View key={after.id} className="gap-1 border-t border-pending-soft pt-2">
        <Text variant="strong" className={cancelled ? "line-through" : ""}>
          {someDetails(after, ["date", "startTime", ...rest])}
        </Text>
        {changed.length > 0 && (
          <Text variant="caption">
            {t("schedule.message.was", { details: someDetails(before, changed) })}
          </Text>
        )}
        {cancelled && <Pill tone="danger" icon="close-circle" text={cancelledText(after)} />}
        {!cancelled && before.cancelledAt !== null && (
          <Pill
            tone="going"
            icon="checkmark-circle"
            text={t("schedule.change.backOn", { was: whenText(before) })}
          />
        )}
        {!cancelled && moves.length > 1 && after.own.length > 0 && (
          <Pill
            tone="warn"
            icon="lock-closed"
            text={t("schedule.change.keeps", { details: someDetails(after, after.own) })}
          />
        )}
        {displaced.length > 0 && <Banner tone="warn" text={displacedText(displaced)} />}
      </View>
    );
  });
}
