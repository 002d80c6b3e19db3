import { foldText, formatPixKey } from "@pelada/core";
import { t } from "i18next";
import { askToConfirm } from "@/component/dialog";

interface Place {
  city: string | null;
  state: string | null;
  lat: number | null;
  lng: number | null;
}

/** A pin that stayed put while its city changed is most likely the old city's, so it is asked about. */
export async function withPinChecked<Fields extends Place>(
  before: Partial<Place> | null,
  after: Fields,
): Promise<Fields> {
  if (!before?.city || !after.city || after.lat === null) return after;
  const moved = foldText(before.city) !== foldText(after.city) || before.state !== after.state;
  if (!moved || before.lat !== after.lat || before.lng !== after.lng) return after;
  const goes = await askToConfirm({
    title: t("people.city.moved.title"),
    text: t("people.city.moved.text", { from: before.city, to: after.city }),
    confirm: t("people.city.moved.remove"),
    cancel: t("people.city.moved.keep"),
  });
  return goes ? { ...after, lat: null, lng: null } : after;
}

interface Pix {
  pixKey: string | null;
  payeeName: string | null;
}

/** False if the key is new and its payee, who is the old key's, turns out to be someone else. */
export async function isPayeeRight(
  before: Pix | null,
  { pixKey, payeeName }: Pix,
): Promise<boolean> {
  const replaced = before?.pixKey && pixKey && before.pixKey !== pixKey;
  if (!replaced || before.payeeName !== payeeName) return true;
  return askToConfirm({
    title: t("people.pix.changed.title", { name: payeeName }),
    text: t("people.pix.changed.text", { key: formatPixKey(pixKey) }),
    confirm: t("people.pix.changed.same"),
    cancel: t("people.pix.changed.other"),
  });
}
