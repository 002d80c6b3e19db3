import { teamsView, wentHomeView } from "@pelada/core";
import type { Membership, Night } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { t } from "i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { ListRow } from "@/component/list-row";
import { SectionTitle } from "@/component/section-title";
import { Sheet } from "@/component/sheet";
import { readView, useView } from "@/data/views";
import { fullDate } from "@/locales/dates";
import { shareText } from "@/services/sharing";
import { playerName } from "./player-name";
import { Shirt, teamName } from "./shirt";
import { comeBack, sendHome } from "./went-home";

export function shareTeams({ group, game }: Night): void {
  const teams = readView(teamsView, game.id).map(({ shirt, people, keepers }) => [
    `*${t("night.team", { team: teamName(shirt) })}*`,
    ...people.map((person) => `${playerName(person)}${keepers.includes(person) ? " 🧤" : ""}`),
  ]);
  const parts = [[group.name, fullDate(game.date)], ...teams];
  void shareText(parts.map((lines) => lines.join("\n")).join("\n\n"));
}

/** Every team, on court or waiting. */
export function TeamsSheet({ night, onClose }: { night: Night; onClose: () => void }) {
  const ids = { groupId: night.group.id, sessionId: night.game.id };
  const navigation = useNavigation();
  const teams = useView(teamsView, ids.sessionId);
  const gone = useView(wentHomeView, ids.sessionId);

  function row(person: Membership, what: "wentHome" | "cameBack", onPress: () => void) {
    const [name, title] = [playerName(person), t(`night.teams.${what}`)];
    const action = night.admin && (
      <Button small variant="outline" title={title} label={`${title}: ${name}`} onPress={onPress} />
    );
    return <ListRow key={person.id} title={name} action={action} />;
  }
  function checkIn() {
    onClose();
    navigation.navigate("CheckIn", ids, { pop: true });
  }

  return (
    <Sheet
      flush
      title={t("night.teams.title")}
      subtitle={night.admin ? t("night.teams.hint") : undefined}
      onClose={onClose}
      footer={
        <Button
          variant="going"
          icon="logo-whatsapp"
          title={t("night.teams.share")}
          onPress={() => shareTeams(night)}
        />
      }
    >
      {night.admin && (
        <ListRow icon="person-add-outline" title={t("night.teams.latecomer")} onPress={checkIn} />
      )}
      {teams.map(({ shirt, people }) => (
        <View key={shirt}>
          <Shirt shirt={shirt} className="mx-4 my-2" />
          {people.map((person) => row(person, "wentHome", () => sendHome(ids, person, shirt)))}
        </View>
      ))}
      {gone.length > 0 && (
        <View className="px-4 pb-2">
          <SectionTitle title={t("night.teams.gone")} />
        </View>
      )}
      {gone.map((person) => row(person, "cameBack", () => comeBack(ids, person)))}
    </Sheet>
  );
}
