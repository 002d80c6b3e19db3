import type { Membership } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { ChoiceChips } from "@/component/chip";
import { nameOf } from "@/locales/names";

const NOBODY = "";

type Props = {
  hosts: Membership[];
  value: string | null;
  onChange: (hostId: string | null) => void;
};

export function HostChips({ hosts, value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <ChoiceChips
      label={t("attendance.guest.host")}
      hint={t("attendance.guest.hostHint")}
      value={value ?? NOBODY}
      onChange={(id) => onChange(id === NOBODY ? null : id)}
      options={[
        { value: NOBODY, label: t("attendance.guest.nobody") },
        ...hosts.map((host) => ({ value: host.id, label: nameOf(host) })),
      ]}
    />
  );
}
