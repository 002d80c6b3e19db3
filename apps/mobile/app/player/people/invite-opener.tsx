import { groupView, invitedGroupIdView, MINUTE } from "@pelada/core";
import type { InviteLink } from "@pelada/core";
import { NavigationContainerRefContext, useNavigation } from "@react-navigation/native";
import { use, useEffect, useRef, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Loading } from "@/component/loading";
import { Sheet } from "@/component/sheet";
import { Text } from "@/component/text";
import { discardOps, dispatch, refusalText, retryOps, syncNow, useOps } from "@/data/ops";
import type { OpOf } from "@/data/ops";
import { prefer, usePreferences } from "@/data/preferences";
import { useHeldUp, useStatus } from "@/data/status";
import { readView, useView } from "@/data/views";
import { useOpenGroups } from "@/app/shared/people/use-open-groups";

const dropInvite = () => prefer({ invite: null });

const isHeldBack = ({ refusal }: OpOf<"joinGroup">) => refusal?.code === "too_many_links";

/** Sends a join again once the server's limit on wrong links is over, with its sheet open or not. */
function useJoinsRetried(): void {
  const held = useOps("joinGroup").find(isHeldBack);
  const waitMs = Number(held?.refusal?.figures?.minutes) * MINUTE;
  const id = held?.id;
  // How long one from an earlier start has waited is not known, so the server is asked at once.
  const fromBefore = useRef(id);
  useEffect(() => {
    if (!id) return;
    const timer = setTimeout(() => retryOps([id]), id === fromBefore.current ? 0 : waitMs);
    return () => clearTimeout(timer);
  }, [id, waitMs]);
}

/**
 * A member's link opens at once, from what the device knows. If the server then says that they
 * were out of the group by then, it is followed again, to join or to learn why they cannot.
 */
async function checkWithServer(invite: InviteLink, groupId: string): Promise<void> {
  const meanwhile = { left: false };
  const stopWatching = useStatus.subscribe(({ phase, outbox }) => {
    meanwhile.left ||= phase !== "ready" || outbox.some(({ command }) => command === "leaveGroup");
  });
  await syncNow();
  stopWatching();
  if (!meanwhile.left && !readView(groupView, groupId)?.me.active) prefer({ invite });
}

/** Follows the link that was opened or pasted, joining its group first if need be. */
export function InviteOpener() {
  const invite = usePreferences((preferences) => preferences.invite);
  useJoinsRetried();
  const root = use(NavigationContainerRefContext);
  const ready = useSyncExternalStore(
    (changed) => root?.addListener("ready", changed) ?? changed,
    () => root?.isReady(),
  );
  return invite && ready ? <Following key={invite.code} {...invite} /> : null;
}

function Following({ code, gameId }: InviteLink) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openGroups = useOpenGroups();
  const online = useStatus((status) => status.online);
  const heldUp = useHeldUp();
  const groupId = useView(invitedGroupIdView, code, gameId);
  // The op is found in the outbox, not remembered, so that a restart does not queue a second.
  const join = useOps("joinGroup").findLast(({ input }) => input.code === code);
  const asked = useRef(false);

  useEffect(() => {
    if (groupId) {
      dropInvite();
      if (!asked.current) void checkWithServer({ code, gameId }, groupId);
      if (gameId) navigation.navigate("Game", { groupId, sessionId: gameId }, { pop: true });
      else navigation.navigate("GroupHome", { groupId }, { pop: true });
    } else if (!asked.current) {
      // An earlier refusal may no longer hold: the person may have been allowed back since.
      if (join?.refusal) retryOps([join.id]);
      if (!join) dispatch("joinGroup", { code });
    }
    asked.current = true;
  }, [groupId, join, code, gameId, navigation]);

  if (groupId) return null;
  const refusal = join?.refusal;
  if (!refusal) {
    return (
      <Sheet title={t("people.join.joining")} onClose={dropInvite}>
        {online ? (
          <Loading />
        ) : (
          <Banner
            tone="warn"
            icon="cloud-offline"
            text={t(heldUp ? `sync.${heldUp}Text` : "people.join.offline")}
            action={{ label: t("common.retry"), onPress: () => void syncNow() }}
          />
        )}
      </Sheet>
    );
  }

  const leave = () => {
    dropInvite();
    if (!isHeldBack(join)) discardOps([join.id]);
    openGroups();
  };
  return (
    <Sheet
      title={t(refusal.code === "invite_invalid" ? "people.join.invalid" : "people.join.refused")}
      onClose={leave}
      footer={<Button title={t("common.tabs.groups")} onPress={leave} />}
    >
      <Text>{refusalText(refusal)}</Text>
    </Sheet>
  );
}
