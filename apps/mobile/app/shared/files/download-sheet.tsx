import { ApiError, DOWNLOAD_MINUTES } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Image } from "react-native";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Sheet } from "@/component/sheet";
import { Text } from "@/component/text";
import { useDownloadLink } from "@/data/downloads";
import { copyText } from "@/services/clipboard";
import { followLink } from "@/services/links";
import { useStrandedFile } from "@/services/stranded-file";
import type { StrandedFile } from "@/services/stranded-file";

/** How a picture, a spreadsheet or a calendar file gets out of a browser inside another app. */
export function DownloadSheet() {
  const file = useStrandedFile((state) => state.file);
  return file && <Offer file={file} />;
}

function Offer({ file }: { file: StrandedFile }) {
  const { t } = useTranslation();
  const { data: link, error, isFetching, refetch } = useDownloadLink(file);
  return (
    <Sheet
      title={t("files.title")}
      subtitle={file.name}
      onClose={() => useStrandedFile.setState({ file: null })}
      footer={
        <>
          <Button
            icon="download-outline"
            title={t(error ? "common.retry" : "files.download")}
            loading={isFetching}
            onPress={() => (link ? followLink(link) : void refetch())}
          />
          <Button
            variant="text"
            title={t("files.copy")}
            disabled={!link}
            onPress={() => link && void copyText(link)}
          />
        </>
      }
    >
      {error ? (
        <Banner
          tone="error"
          text={t(error instanceof ApiError ? "files.refused" : "files.noSignal")}
        />
      ) : (
        <Text variant="caption">{t("files.text", { minutes: DOWNLOAD_MINUTES })}</Text>
      )}
      {file.name.endsWith(".png") && (
        <Image
          accessibilityLabel={t("files.picture")}
          source={{ uri: file.dataUrl }}
          resizeMode="contain"
          style={{ height: 240 }}
        />
      )}
    </Sheet>
  );
}
