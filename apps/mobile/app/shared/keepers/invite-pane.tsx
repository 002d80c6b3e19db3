import { formatMoney, gameKeepers, localDate, localTime, ownKeeperProfile } from "@pelada/core";
import type { Invite, InviteAction, InviteDetail } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Pane } from "@/component/screen";
import { SectionTitle } from "@/component/section-title";
import { Text } from "@/component/text";
import { useView } from "@/data/views";
import { dayAndMonth } from "@/locales/dates";
import { openInMaps } from "@/services/maps-app";
import { GameKeepers } from "./game-keepers";
import { ActionButton } from "./invite-actions";
import { InviteGame } from "./invite-game";
import { hasPayment, InvitePayment, PAYMENT_ACTIONS } from "./invite-payment";
import { nextActions, NextStep, useSending } from "./next-step";
import { Rating } from "./rating";

/** Open besides the next step, and no way out: they are offered in plain sight, not in red. */
const FRIENDLY: InviteAction[] = ["rateKeeper", "replyToRating", "unblockOtherSide"];

export function InvitePane({ detail }: { detail: InviteDetail }) {
  const { t } = useTranslation();
  const { invite, side, live, actions, next, waitingFor } = detail;
  const sending = useSending(detail);
  const inFooter = nextActions(detail);
  const others = actions.filter(
    (action) => !inFooter.includes(action) && !PAYMENT_ACTIONS.includes(action),
  );
  const waysOut = others.filter((action) => !FRIENDLY.includes(action));
  const { venueName: name, lat, lng, lateCancelPercent: percent } = invite;
  // An invite names no city, and most are in the keeper's own.
  const city = useView(ownKeeperProfile)?.city ?? "";
  const unfilled = useView(gameKeepers, invite.sessionId)?.slots.some(
    ({ slot, room }) => slot === invite.slot && room > 0,
  );

  return (
    <Pane footer={(next || sending) && <NextStep detail={detail} />}>
      <Card outline="blue">
        <InviteGame detail={detail} />
        {live && percent > 0 && (
          <Text variant="caption">{t("keepers.profile.termShort", { percent })}</Text>
        )}
        {live && side === "keeper" && (
          <Button
            small
            variant="outline"
            icon="navigate-outline"
            title={t("invite.directions")}
            onPress={() => void openInMaps({ name, city, lat, lng })}
          />
        )}
      </Card>
      {waitingFor && waitingFor !== next && <Banner text={t(`invite.waiting.${waitingFor}`)} />}
      {!live && unfilled && <GameKeepers groupId={invite.groupId} sessionId={invite.sessionId} />}
      {hasPayment(detail) && (
        <InvitePayment detail={detail} withCode={side === "group"} without={inFooter} />
      )}
      {invite.stars !== null && (
        <Card>
          <Rating {...invite} disputed={invite.inDispute} />
        </Card>
      )}
      {FRIENDLY.filter((action) => others.includes(action)).map((action) => (
        <ActionButton key={action} action={action} detail={detail} variant="outline" />
      ))}
      <History invite={invite} />
      {!sending &&
        waysOut.map((action) => (
          <ActionButton
            key={action}
            action={action}
            detail={detail}
            variant="text"
            color="danger"
          />
        ))}
    </Pane>
  );
}

function History({ invite: { history, zone } }: { invite: Invite }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t("invite.history")} />
      <Card>
        {history.map(({ event, at, cents }, index) => (
          <View key={index} className="flex-row gap-3">
            <Text
              variant="caption"
              className="min-w-24"
            >{`${dayAndMonth(localDate(at, zone))} ${localTime(at, zone)}`}</Text>
            <Text variant="label" className="flex-1">
              {t(`keepers.event.${event}`) +
                (cents ? ` · ${formatMoney(cents).replace(" ", "\u00a0")}` : "")}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}
