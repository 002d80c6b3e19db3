import { listedTwiceView } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { useView } from "@/data/views";
import { bothNamesOf, nameOf } from "@/locales/names";
import { askToLink } from "./link-person";

export function ListedTwice({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  return useView(listedTwiceView, groupId).map(({ named, member }) => (
    <Banner
      key={member.id}
      icon="link"
      text={t("lists.link.twice", { name: nameOf(named), member: bothNamesOf(member) })}
      action={{ label: t("lists.link.same"), onPress: () => void askToLink(named, member) }}
    />
  ));
}
