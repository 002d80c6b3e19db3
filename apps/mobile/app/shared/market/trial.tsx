import { trialMinutesLeft } from "@pelada/core";
import type { Invite } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { askToConfirm } from "@/component/dialog";
import { act } from "@/data/ops";
import { useView } from "@/data/views";

/** For an admin, while the stranger who took a call can be released at no cost. */
export function Trial({ invite: { id: inviteId, keeperName: name } }: { invite: Invite }) {
  const { t } = useTranslation();
  const minutes = useView(trialMinutesLeft, inviteId);
  if (minutes === null) return null;

  async function release() {
    const question = {
      title: t("market.trial.releaseTitle", { name }),
      text: t("market.trial.releaseText"),
    };
    if (await askToConfirm({ ...question, confirm: t("market.trial.release"), danger: true }))
      act("cancelInvite", { inviteId, feeSeenCents: 0 });
  }

  return (
    <Banner
      title={t("market.trial.title", { name })}
      text={t("market.trial.text", { minutes })}
      action={{ label: t("market.trial.release"), onPress: () => void release() }}
    />
  );
}
