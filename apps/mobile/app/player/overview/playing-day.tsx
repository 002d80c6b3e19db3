import {
  changedFields,
  endDayFeeView,
  firstDatesView,
  formatMoney,
  groupFieldsView,
  groupView,
  hasRank,
  parseTime,
  patternFields,
  PLAIN_LIST,
  playingDaysView,
} from "@pelada/core";
import type { GroupFields } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { ChoiceChips } from "@/component/chip";
import { askToConfirm } from "@/component/dialog";
import { SwitchRow } from "@/component/switch-row";
import { act } from "@/data/ops";
import { readView, useView } from "@/data/views";
import { shortDate } from "@/locales/dates";
import { newId } from "@/services/ids";
import { GroupForm } from "../people/form/group-form";
import type { Part } from "../people/form/values";
import { NoGroup } from "../people/no-group";
import { confirmGroupEdit } from "../schedule/confirm-group-edit";
import { offerDaysNews, toastSaved } from "../schedule/days-news";

type Day = GroupFields & { id: string; seriesId: string };

export function PlayingDayScreen({
  route,
}: StaticScreenProps<{ groupId: string; seriesId: string }>) {
  const { groupId, seriesId } = route.params;
  const isNew = seriesId === "new";
  const place = useView(groupView, groupId);
  const current = useView(groupFieldsView, groupId, isNew ? undefined : seriesId);
  // What the form started from, so that what arrives meanwhile is not undone.
  const [day, setDay] = useState(current);
  if (current && !day) setDay(current);
  if (!place || !hasRank(place.me, "owner") || !day) return <NoGroup />;
  return isNew ? <NewDay first={day} /> : <EditDay before={day} />;
}

function NewDay({ first }: { first: Day }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [id] = useState(newId);
  const [monthlyToo, setMonthlyToo] = useState(false);
  const [startsOn, setStartsOn] = useState<string>();
  return (
    <GroupForm
      title={t("schedule.days.new")}
      action={t("schedule.days.addAndTell")}
      groupId={first.id}
      day="new"
      draft={{
        ...first,
        ...PLAIN_LIST,
        keeperPlaces: first.keeperPlaces,
        everyWeeks: 1,
        weekday: undefined,
        startTime: "",
      }}
      more={({ control }) => (
        <Card>
          <MonthlyToo
            control={control}
            usual={first.placeRule}
            value={monthlyToo}
            onChange={setMonthlyToo}
          />
          <FirstDate control={control} groupId={first.id} value={startsOn} onChange={setStartsOn} />
        </Card>
      )}
      onSave={(fields, allowLeaving) => {
        const pattern = patternFields.parse(fields);
        if (!act("addDay", { groupId: first.id, id, pattern, monthlyToo, startsOn })) return;
        offerDaysNews(first.id, t("schedule.days.added"));
        allowLeaving();
        navigation.goBack();
      }}
    />
  );
}

type MonthlyProps = Part & {
  usual: GroupFields["placeRule"];
  value: boolean;
  onChange: (on: boolean) => void;
};

/** Monthly members whose fee covers the new day expect the place that they have on the first. */
function MonthlyToo({ control, usual, value, onChange }: MonthlyProps) {
  const { t } = useTranslation();
  const { field: rule } = useController({ control, name: "placeRule" });
  const hint = [
    t(value ? "schedule.days.monthlyFree" : "schedule.days.monthlyPay"),
    value && rule.value !== PLAIN_LIST.placeRule && t(`people.form.placeRule.${rule.value}.hint`),
  ];
  function toggle(on: boolean) {
    const [from, to] = on ? [PLAIN_LIST.placeRule, usual] : [usual, PLAIN_LIST.placeRule];
    if (rule.value === from) rule.onChange(to);
    onChange(on);
  }
  return (
    <SwitchRow
      label={t("schedule.days.monthlyToo")}
      hint={hint.filter(Boolean).join(" ")}
      value={value}
      onChange={toggle}
    />
  );
}

type FirstDateProps = Part & { groupId: string; value?: string; onChange: (date: string) => void };

function FirstDate({ control, groupId, value, onChange }: FirstDateProps) {
  const { t } = useTranslation();
  const [weekday, typedTime] = useWatch({ control, name: ["weekday", "startTime"] });
  const startTime = parseTime(typedTime);
  if (!startTime || !Number.isInteger(weekday)) return null;
  const dates = readView(firstDatesView, groupId, { weekday, startTime });
  return (
    <ChoiceChips
      wrap
      label={t("schedule.form.firstDate")}
      options={dates.map((date) => ({ value: date, label: shortDate(date) }))}
      value={dates.find((date) => date === value) ?? dates[0]}
      onChange={onChange}
    />
  );
}

function EditDay({ before }: { before: Day }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: groupId, seriesId } = before;
  const isOnlyDay = useView(playingDaysView, groupId).length === 1;

  async function end() {
    const feeSeenCents = readView(endDayFeeView, groupId, seriesId);
    const fee = feeSeenCents
      ? t("people.menu.keeperFee", { amount: formatMoney(feeSeenCents) })
      : "";
    const sure = await askToConfirm({
      title: t("schedule.days.endQuestion"),
      text: `${t("schedule.days.endText")} ${fee}`.trim(),
      confirm: t("schedule.days.endConfirm"),
      danger: true,
    });
    if (!sure || !act("endDay", { groupId, seriesId, feeSeenCents })) return;
    offerDaysNews(groupId, t("common.saved"));
    navigation.goBack();
  }

  return (
    <GroupForm
      title={t("schedule.days.edit")}
      action={t("common.save")}
      groupId={groupId}
      day={seriesId}
      draft={before}
      last={
        !isOnlyDay && (
          <Button
            variant="text"
            color="danger"
            title={t("schedule.days.end")}
            onPress={() => void end()}
          />
        )
      }
      onSave={async (fields, allowLeaving) => {
        const changes = changedFields(patternFields.parse(before), patternFields.parse(fields));
        if (Object.keys(changes).length > 0) {
          if (!(await confirmGroupEdit(groupId, changes, seriesId))) return;
          if (!act("editGroup", { groupId, seriesId, changes })) return;
          toastSaved(groupId, changes);
        }
        allowLeaving();
        navigation.goBack();
      }}
    />
  );
}
