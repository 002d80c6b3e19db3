import { BILLINGS, canRemove, hasRank, isAdmin } from "@pelada/core";
import type { Group, Membership } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { ChoiceChips } from "@/component/chip";
import { askToConfirm } from "@/component/dialog";
import { Sheet } from "@/component/sheet";
import { Stepper } from "@/component/stepper";
import { SwitchRow } from "@/component/switch-row";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { bothNamesOf, nameOf } from "@/locales/names";
import { MonthChargeOffer } from "../../money/month-charge-offer";
import { AttendanceRecord } from "../../attendance/attendance-record";
import { linksThatEnd } from "../../links/links-that-end";
import { OwnLink } from "../../links/own-link";
import { LinkPerson } from "../../lists/link-person";
import { ratingText, standingOf } from "./member-row";
import { payAs } from "./many-actions";
import { RegularDays } from "./regular-days";

interface Props {
  group: Group;
  me: Membership;
  person: Membership;
  onClose: () => void;
}

/** Each change is sent as it is made, so there is nothing to save. */
export function MemberSheet({ group, me, person, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const who = { groupId: group.id, membershipId: person.id };
  const admin = isAdmin(me) && !group.archived;
  const owner = hasRank(me, "owner") && !group.archived;
  const name = nameOf(person);

  async function offerNewLink() {
    const replace = await askToConfirm({
      title: t("members.newLink.title"),
      text: t("members.newLink.text", { name }),
      confirm: t("people.menu.replaceLink.action"),
      cancel: t("members.newLink.keep"),
    });
    if (replace && act("replaceInviteLink", { groupId: group.id }))
      showToast({ text: t("people.menu.linkReplaced") });
  }

  async function demote() {
    const text = linksThatEnd(person);
    const question = {
      title: t("links.ending.title", { name }),
      text,
      confirm: t("links.ending.action"),
    };
    if (!text || (await askToConfirm(question))) act("setRole", { ...who, role: "player" });
  }

  async function remove() {
    const hasAccount = person.kind === "member";
    const confirmed = await askToConfirm({
      title: t("members.removeTitle", { name }),
      text: [
        t("members.removeText"),
        hasAccount && t("members.removeAccount"),
        linksThatEnd(person),
      ]
        .filter(Boolean)
        .join(" "),
      confirm: t("common.remove"),
      danger: true,
    });
    if (!confirmed || !act("removeMember", who)) return;
    onClose();
    if (hasAccount) await offerNewLink();
  }

  return (
    <Sheet title={bothNamesOf(person)} subtitle={standingOf(person)} onClose={onClose}>
      {admin && <OwnLink group={group} person={person} />}
      {owner && (
        <ChoiceChips
          wrap
          label={t("members.pays")}
          options={BILLINGS.map((value) => ({ value, label: t(`members.billing.${value}`) }))}
          value={person.billing}
          onChange={(billing) => payAs(person, billing)}
        />
      )}
      {owner && person.billing !== "daily" && <RegularDays person={person} />}
      {owner && person.billing === "monthly" && <MonthChargeOffer {...who} />}
      {admin && person.rating !== null && (
        <Stepper
          label={t("members.rating")}
          hint={t("members.ratingHint")}
          value={person.rating}
          min={1}
          max={5}
          step={0.5}
          format={ratingText}
          onChange={(rating) => act("setRating", { ...who, rating })}
        />
      )}
      {owner && person.kind === "member" && person.id !== me.id && (
        <SwitchRow
          label={t("members.coadmin")}
          hint={t("members.coadminHint")}
          value={person.role === "coadmin"}
          onChange={(on) => (on ? act("setRole", { ...who, role: "coadmin" }) : void demote())}
        />
      )}
      {admin && person.kind === "nameOnly" && (
        <SwitchRow
          label={t("lists.add.keeper")}
          value={person.position === "GK"}
          onChange={(on) => act("setPosition", { ...who, position: on ? "GK" : null })}
        />
      )}
      {(isAdmin(me) || person.id === me.id) && <AttendanceRecord {...who} />}
      <Button
        variant="outline"
        icon="stats-chart"
        title={t("members.profile")}
        onPress={() => {
          onClose();
          navigation.navigate("PlayerProfile", who);
        }}
      />
      {admin && <LinkPerson {...who} />}
      {admin && canRemove(me, person) && (
        <Button
          variant="text"
          color="danger"
          icon="person-remove"
          title={t("members.remove")}
          onPress={() => void remove()}
        />
      )}
    </Sheet>
  );
}
