import { useState } from "react";
import type { RefObject } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { Button } from "@/component/button";
import { showToast } from "@/component/toast";
import { usePictureSharing } from "@/services/share-picture";

export function SharePictureButton({ view, name }: { view: RefObject<View | null>; name: string }) {
  const { t } = useTranslation();
  const sharePicture = usePictureSharing(view, name);
  const [sharing, setSharing] = useState(false);

  function share() {
    setSharing(true);
    sharePicture?.()
      .catch(() => showToast({ text: t("common.shareFailed"), tone: "error" }))
      .finally(() => setSharing(false));
  }

  return (
    <Button
      icon="share-social"
      title={t("night.summary.share")}
      loading={sharing || !sharePicture}
      onPress={share}
    />
  );
}
