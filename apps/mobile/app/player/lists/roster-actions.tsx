import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { SwitchRow } from "@/component/switch-row";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { newId } from "@/services/ids";
import { NameSheet } from "./name-sheet";

type Props = { groupId: string; /** More buttons for the same row. */ children?: ReactNode };

export function RosterActions({ groupId, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [adding, setAdding] = useState(false);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        small
        className="grow"
        variant="outline"
        icon="person-add-outline"
        title={t("lists.add.open")}
        label={t("lists.add.title")}
        onPress={() => setAdding(true)}
      />
      <Button
        small
        className="grow"
        variant="outline"
        icon="clipboard-outline"
        title={t("lists.paste.roster")}
        onPress={() => navigation.navigate("PasteList", { groupId })}
      />
      {children}
      {adding && <AddByName groupId={groupId} onClose={() => setAdding(false)} />}
    </View>
  );
}

function AddByName({ groupId, onClose }: { groupId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const [keeper, setKeeper] = useState(false);
  const add = (name: string) => {
    const added = act("addNameOnlyMembers", { groupId, people: [{ id: newId(), name, keeper }] });
    if (added) showToast({ text: t("lists.add.done", { name }), tone: "success" });
    return added;
  };
  return (
    <NameSheet
      title={t("lists.add.title")}
      subtitle={t("lists.add.text")}
      action={t("common.add")}
      onSave={add}
      onClose={onClose}
    >
      <SwitchRow label={t("lists.add.keeper")} value={keeper} onChange={setKeeper} />
    </NameSheet>
  );
}
