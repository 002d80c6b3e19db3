import { foldText } from "@pelada/core";
import type { Membership } from "@pelada/core";
import { useState } from "react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "@/component/avatar";
import { Field } from "@/component/field";
import { ListRow } from "@/component/list-row";
import { Sheet } from "@/component/sheet";
import { Text } from "@/component/text";
import { nameOf } from "@/locales/names";

/** Years of guests are found by searching, not by scrolling. */
const MAX_SHOWN = 30;
const SEARCH_FROM = 8;

type Props<Option> = {
  title: string;
  subtitle?: string;
  options: Option[];
  describe: (option: Option) => string | undefined;
  onPick: (option: Option) => void;
  onClose: () => void;
  /** Rows above the people. */
  children?: ReactNode;
};

export function PersonPicker<Option extends { person: Membership }>(props: Props<Option>) {
  const { options, describe, onPick, children, ...sheet } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const wanted = foldText(search);
  const found = options.filter(({ person }) =>
    foldText(`${person.name ?? ""} ${person.nickname}`).includes(wanted),
  );
  return (
    <Sheet flush {...sheet}>
      {!wanted && children}
      {options.length >= SEARCH_FROM && (
        <View className="px-4 pb-3 pt-2">
          <Field
            hideLabel
            icon="search"
            label={t("lists.search")}
            placeholder={t("lists.search")}
            autoCorrect={false}
            value={search}
            onChangeText={setSearch}
          />
        </View>
      )}
      {found.slice(0, MAX_SHOWN).map((option) => (
        <ListRow
          key={option.person.id}
          left={<Avatar name={nameOf(option.person)} />}
          title={nameOf(option.person)}
          subtitle={describe(option)}
          onPress={() => onPick(option)}
        />
      ))}
      {(found.length > MAX_SHOWN || (!!wanted && found.length === 0)) && (
        <Text variant="caption" className="p-4">
          {t(found.length === 0 ? "lists.nobodyFound" : "lists.searchForMore")}
        </Text>
      )}
    </Sheet>
  );
}
