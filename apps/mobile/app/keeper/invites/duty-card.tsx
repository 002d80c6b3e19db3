import { canChase } from "@pelada/core";
import type { InviteDetail } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/component/card";
import { Text } from "@/component/text";
import { BookingRow } from "@/app/shared/keepers/booking-list";
import { ActionButton } from "@/app/shared/keepers/invite-actions";
import { otherSideOf } from "@/app/shared/keepers/other-side";

/** A booking that needs the keeper. Its money is asked for, or confirmed, without opening it. */
export function DutyCard({ detail }: { detail: InviteDetail }) {
  const { t } = useTranslation();
  const name = otherSideOf(detail);
  const isAboutMoney = detail.next === "confirmKeeperPayment" || canChase(detail);
  const look = { detail, small: true, className: "flex-1" };
  return (
    <Card>
      <BookingRow withGame detail={isAboutMoney ? { ...detail, next: null } : detail} />
      {detail.live && canChase(detail) && (
        <Text variant="label" color="warn">
          {t("keeperMode.invites.notPaidAhead")}
        </Text>
      )}
      {isAboutMoney && (
        <View className="flex-row gap-2">
          {canChase(detail) && (
            <ActionButton
              {...look}
              action="chaseKeeperPayment"
              variant="outline"
              label={t("bookings.outside.chaseName", { name })}
            />
          )}
          <ActionButton
            {...look}
            action="confirmKeeperPayment"
            variant="going"
            label={t("bookings.outside.receiveName", { name })}
          />
        </View>
      )}
    </Card>
  );
}
