import { buildPixCode, formatMoney, formatPixKey, pixText } from "@pelada/core";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { copyText } from "@/services/clipboard";
import { Button } from "./button";
import { Card } from "./card";
import type { Tone } from "./colors";
import { Pill } from "./pill";
import { Text } from "./text";

type Payee = { key: string; name: string; city: string };

type Props = {
  cents: number;
  description: string;
  /** Null when there is nothing to pay, which leaves out the QR and the code. */
  payee: Payee | null;
  state: { text: string; tone?: Tone };
  /** Notes and actions, under the code. */
  children?: ReactNode;
};

export function PixCard({ cents, description, payee, state, children }: Props) {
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
  // A code must have a name and a city, though banks show the key's registered owner instead.
  const code = useMemo(
    () =>
      buildPixCode({
        key,
        name: pixText(name) || "Pelada",
        city: pixText(city) || "Brasil",
        cents,
        description,
      }),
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
      <Button
        small
        variant="outline"
        icon="copy-outline"
        title={t("money.pix.copy")}
        onPress={() => void copyText(code, t("money.pix.copied"))}
      />
      <View className="rounded-xl bg-page p-2">
        <Text variant="tiny" color="muted" selectable testID="pix-code">
          {code}
        </Text>
      </View>
    </>
  );
}
