import { calendarFeedPath, noticeSettingsView } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { askToConfirm } from "@/component/dialog";
import { SectionTitle } from "@/component/section-title";
import { Text } from "@/component/text";
import { act, useOps } from "@/data/ops";
import { useView } from "@/data/views";
import { copyText } from "@/services/clipboard";
import { newId } from "@/services/ids";
import { serverAddress } from "@/services/server-address";
import { isAndroid } from "@/services/system";

export function CalendarFeed() {
  const { t } = useTranslation();
  const { id, calendarKey } = useView(noticeSettingsView);
  const waiting = useOps("setCalendarKey").some(({ state }) => state !== "refused");
  return (
    <>
      <SectionTitle title={t("calendar.feed.title")} />
      <Card>
        <Text variant="caption">{t("calendar.feed.text")}</Text>
        {waiting ? (
          <Banner icon="time" text={t("calendar.feed.waiting")} />
        ) : calendarKey ? (
          <FeedActions address={serverAddress + calendarFeedPath(id, calendarKey)} />
        ) : (
          <Button
            variant="outline"
            icon="calendar-outline"
            title={t("calendar.feed.create")}
            onPress={() => act("setCalendarKey", { key: newId() })}
          />
        )}
      </Card>
    </>
  );
}

function FeedActions({ address }: { address: string }) {
  const { t } = useTranslation();
  // A browser cannot tell whether anything took the link, so the other way is shown regardless.
  const [tried, setTried] = useState(false);
  const subscribe = () => {
    setTried(true);
    Linking.openURL(address.replace(/^https?/, "webcal")).catch(() => null);
  };
  const revoke = async (action: "replace" | "revoke") => {
    const sure = await askToConfirm({
      title: t("calendar.feed.sure"),
      text: t("calendar.feed.sureText"),
      confirm: t(`calendar.feed.${action}`),
      danger: true,
    });
    if (sure) act("setCalendarKey", { key: action === "replace" ? newId() : null });
  };
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {!isAndroid() && (
          <Button small className="grow" title={t("calendar.feed.subscribe")} onPress={subscribe} />
        )}
        <Button
          small
          className="grow"
          variant="outline"
          title={t("calendar.feed.copy")}
          onPress={() => void copyText(address, t("calendar.feed.copied"))}
        />
      </View>
      {(isAndroid() || tried) && (
        <Banner text={t(isAndroid() ? "calendar.feed.onAndroid" : "calendar.feed.noApp")} />
      )}
      <Text variant="caption">{t("calendar.feed.secret")}</Text>
      <View className="flex-row flex-wrap justify-between">
        {(["replace", "revoke"] as const).map((action) => (
          <Button
            key={action}
            small
            variant="text"
            color={action === "revoke" ? "danger" : "primary"}
            title={t(`calendar.feed.${action}`)}
            onPress={() => void revoke(action)}
          />
        ))}
      </View>
    </>
  );
}
