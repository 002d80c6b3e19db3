import { groupEditPreview } from "@pelada/core";
import type { GroupFields } from "@pelada/core";
import { t } from "i18next";
import { askToConfirm } from "@/component/dialog";
import { readView } from "@/data/views";
import { cancelledText, displacedText, someDetails, whenText } from "@/app/shared/schedule/wording";

/** Before saving a group: asks only if games would move or someone would lose a place. */
export async function confirmGroupEdit(
  groupId: string,
  changes: Partial<GroupFields>,
  seriesId?: string,
) {
  const { moves } = readView(groupEditPreview, groupId, changes, seriesId);
  const moved = moves.find(
    ({ before, after }) => before.revision !== after.revision && after.cancelledAt === null,
  );
  const losses = moves.flatMap(({ before, after, displaced }) => {
    const calledOff = before.cancelledAt === null && after.cancelledAt !== null;
    if (calledOff) return `${whenText(after)}. ${cancelledText(after)}.`;
    if (before.cancelledAt !== null && after.cancelledAt === null) {
      return `${whenText(after)}. ${t("schedule.change.backOn", { was: whenText(before) })}.`;
    }
    return displaced.length > 0 ? `${whenText(after)}. ${displacedText(displaced)}` : [];
  });
  if (!moved && losses.length === 0) return true;
  const details = moved && someDetails(moved.after, ["date", "startTime", "venueName"]);
  const lines = details ? [t("schedule.groupEdit.first", { details }), ...losses] : losses;
  return askToConfirm({
    title: t("schedule.groupEdit.title"),
    text: lines.join("\n\n"),
    confirm: t("schedule.change.confirm"),
    cancel: t("common.back"),
  });
}
