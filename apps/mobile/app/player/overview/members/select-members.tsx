import type { Membership } from "@pelada/core";
import { FlashList } from "@shopify/flash-list";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Pane } from "@/component/screen";
import { ManyActions } from "./many-actions";
import { MemberRow } from "./member-row";

type Props = { members: Membership[]; me: Membership; onDone: () => void };

export function SelectMembers({ members, me, onDone }: Props) {
  const { t } = useTranslation();
  const [ids, setIds] = useState<string[]>([]);
  const toggle = useCallback(
    (id: string) =>
      setIds((now) => (now.includes(id) ? now.filter((each) => each !== id) : [...now, id])),
    [],
  );
  const chosen = members.filter(({ id }) => ids.includes(id));
  const isAll = chosen.length === members.length;
  return (
    <Pane scroll={false} footer={<ManyActions people={chosen} onDone={onDone} />}>
      <View className="flex-row flex-wrap justify-between px-2 py-1">
        <Button
          small
          variant="text"
          title={t(isAll ? "members.many.none" : "members.many.all")}
          onPress={() => setIds(isAll ? [] : members.map(({ id }) => id))}
        />
        <Button small variant="text" color="ink" title={t("common.cancel")} onPress={onDone} />
      </View>
      <FlashList
        data={members}
        extraData={ids}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <MemberRow
            person={item}
            isMe={item.id === me.id}
            checked={ids.includes(item.id)}
            onOpen={toggle}
          />
        )}
      />
    </Pane>
  );
}
