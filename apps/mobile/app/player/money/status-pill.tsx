import type { ChargeStatus } from "@pelada/core";
import { useTranslation } from "react-i18next";
import type { Tone } from "@/component/colors";
import { Pill } from "@/component/pill";

const TONES: Record<ChargeStatus, Tone> = {
  late: "danger",
  open: "warn",
  claimed: "action",
  paid: "going",
  waived: "done",
  void: "pending",
};

export function StatusPill({ status }: { status: ChargeStatus }) {
  const { t } = useTranslation();
  return <Pill text={t(`money.status.${status}`)} tone={TONES[status]} />;
}
