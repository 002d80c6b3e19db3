import type { InviteState } from "@pelada/core";
import { useTranslation } from "react-i18next";
import type { Tone } from "@/component/colors";
import { Pill } from "@/component/pill";

const TONES: Record<InviteState, Tone> = {
  sent: "pending",
  accepted: "going",
  declined: "danger",
  expired: "pending",
  cancelled: "pending",
  completed: "done",
  withdrawn: "danger",
  noShow: "danger",
  filled: "pending",
  unavailable: "pending",
  countered: "warn",
  waived: "done",
  changed: "warn",
  claimed: "action",
  paid: "going",
  disputed: "danger",
  refundDue: "warn",
  overdue: "danger",
};

export function StatePill({ state }: { state: InviteState }) {
  const { t } = useTranslation();
  return <Pill text={t(`keepers.state.${state}`)} tone={TONES[state]} />;
}
