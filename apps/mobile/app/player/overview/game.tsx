import { groupView } from "@pelada/core";
import type { StaticScreenProps } from "@react-navigation/native";
import { Header } from "@/component/header";
import { Screen } from "@/component/screen";
import { useView } from "@/data/views";
import { WhoAreYou } from "../lists/who-are-you";
import { NoGroup } from "../people/no-group";
import { SyncBadge } from "@/app/shared/sync/sync-badge";
import { GamePane } from "./game-pane";

export function GameScreen({ route }: StaticScreenProps<{ groupId: string; sessionId: string }>) {
  const { groupId, sessionId } = route.params;
  const place = useView(groupView, groupId);
  if (!place) return <NoGroup />;
  return (
    <Screen panes header={<Header title={place.group.name} right={<SyncBadge />} />}>
      <WhoAreYou me={place.me} />
      <GamePane groupId={groupId} sessionId={sessionId} />
    </Screen>
  );
}
