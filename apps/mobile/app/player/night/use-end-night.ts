import { StackActions, useNavigation } from "@react-navigation/native";
import { t } from "i18next";
import { askToConfirm } from "@/component/dialog";
import { act } from "@/data/ops";
import type { NightIds } from "./ids";

/** A match that is under way ends with the night, at its score. */
export function useEndNight(ids: NightIds) {
  const navigation = useNavigation();
  return async () => {
    const sure = await askToConfirm({
      title: t("night.live.endNightTitle"),
      text: t("night.live.endNightText"),
      confirm: t("night.live.endNight"),
    });
    if (sure && act("endNight", ids))
      navigation.dispatch(StackActions.replace("NightSummary", ids));
  };
}
