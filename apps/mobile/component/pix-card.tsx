import { formatMoney, formatPixKey, pixCodeOf } from "@pelada/core";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { copyText } from "@/services/clipboard";
import { Button } from "./button";
import { Card } from "./card";
import type { Tone } from "./colors";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Pill } from "./pill";
import { Text } from "./text";

type Payee = { key: string; name: string; city: string };

type Props = {
  cents: number;
  description: string;
  /** Null when there is nothing to pay, which leaves out the QR and the code. */
  payee: Payee | null;
  state: { text: string; tone?: Tone };
  /** One line until it is tapped: nobody waits for it now. */
  folded?: boolean;
  /** Notes and actions, under the code. */
  children?: ReactNode;
};

export function PixCard({ cents, description, payee, state, folded, children }: Props) {
  const [opened, setOpened] = useState(false);
  if (folded && !opened) {
    return (
      <Pressable
        role="button"
        aria-expanded={false}
        onPress={() => setOpened(true)}
        className="min-h-11 flex-row items-center gap-2 rounded-xl border border-line bg-card px-3 py-1 active:opacity-70"
      >
        <Text variant="label" numberOfLines={1} className="flex-1">
          {[cents > 0 ? `Pix ${formatMoney(cents)}` : "Pix", description].join(" · ")}
        </Text>
        <Pill {...state} />
        <Icon name="chevron-down" size={18} color="steel" />
      </Pressable>
    );
  }
  return (
    <Card outline="green">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="title">{cents > 0 ? formatMoney(cents) : "Pix"}</Text>
        <Pill {...state} />
      </View>
      {payee && cents > 0 ? (
        <PixCode payee={payee} cents={cents} description={description} />
      ) : (
        <Text variant="label">{description}</Text>
      )}
      {children}
    </Card>
  );
}

function PixCode({
  payee,
  cents,
  description,
}: {
  payee: Payee;
  cents: number;
  description: string;
}) {
  const { t } = useTranslation();
  const { key, name, city } = payee;
  const [raw, setRaw] = useState(false);
  const code = useMemo(
    () => pixCodeOf({ key, name, city, cents, description }),
    [key, name, city, cents, description],
  );
  return (
    <>
      {/* Side by side, so that a small phone shows the amount and the buttons together. */}
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-1">
          <Text variant="label">{description}</Text>
          <Text variant="caption">{t("money.pix.payee", { name, key: formatPixKey(key) })}</Text>
        </View>
        <View accessible role="img" aria-label={t("money.pix.qr")} className="-mr-1">
          <QRCode value={code} size={132} quietZone={8} ecl="L" />
        </View>
      </View>
      <View className="flex-row items-center gap-1">
        <Button
          small
          variant="outline"
          icon="copy-outline"
          className="flex-1"
          title={t("money.pix.copy")}
          onPress={() => void copyText(code, t("money.pix.copied"))}
        />
        <IconButton
          icon={raw ? "eye-off-outline" : "eye-outline"}
          label={t(raw ? "bookings.pix.hideCode" : "bookings.pix.showCode")}
          onPress={() => setRaw(!raw)}
        />
      </View>
      {raw && (
        <View className="rounded-xl bg-page p-2">
          <Text variant="tiny" color="muted" selectable testID="pix-code">
            {code}
          </Text>
        </View>
      )}
    </>
  );
}
