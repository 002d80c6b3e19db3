import { erasureView, formatMoney, keeperToReceive, ownDebtsView } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { askToConfirm } from "@/component/dialog";
import { Header } from "@/component/header";
import { ListRow } from "@/component/list-row";
import { Screen } from "@/component/screen";
import { SectionTitle } from "@/component/section-title";
import { showToast } from "@/component/toast";
import { deleteAccount } from "@/data/account";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { forgetLink } from "@/services/links";
import { useServerCall } from "@/app/sign-in/use-server-call";
import { countAtStake } from "./sign-out";

const EFFECTS = [
  ["erased", "trash-outline"],
  ["kept", "stats-chart-outline"],
  ["givenUp", "calendar-clear-outline"],
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const groups = useView(erasureView);
  const unsent = useStatus(countAtStake);
  const { totalCents } = useView(keeperToReceive);
  const warnings = [
    ...useView(ownDebtsView).map(({ group, openCents, claimedCents }) =>
      t("settings.erase.owes", {
        group: group.name,
        amount: formatMoney(openCents + claimedCents),
      }),
    ),
    ...(totalCents > 0 ? [t("settings.erase.toReceive", { amount: formatMoney(totalCents) })] : []),
    ...(unsent > 0 ? [t("settings.signOut.unsent", { count: unsent })] : []),
  ];
  const erase = useServerCall(async () => {
    await deleteAccount();
    forgetLink();
    showToast({ text: t("settings.erase.done"), tone: "success" });
  });

  async function ask() {
    const confirmed = await askToConfirm({
      title: t("settings.erase.sure"),
      text: t("settings.erase.final"),
      confirm: t("settings.erase.confirm"),
      danger: true,
    });
    if (confirmed) erase.run();
  }

  return (
    <Screen
      header={<Header title={t("settings.erase.title")} />}
      footer={
        <>
          {!!erase.problem && <Banner tone="error" text={erase.problem} />}
          <Button
            variant="danger"
            title={t("settings.erase.title")}
            loading={erase.busy}
            onPress={() => void ask()}
          />
        </>
      }
    >
      {warnings.map((text, index) => (
        <Banner key={index} tone="warn" text={text} />
      ))}
      {groups.length > 0 && (
        <Card flush>
          {groups.map(({ id, name, fate, heir, offeredTo }) => (
            <ListRow
              key={id}
              icon="football-outline"
              title={name}
              subtitle={[
                t(`settings.erase.fates.${fate}`, { heir: nameOf(heir) }),
                ...(offeredTo
                  ? [
                      t(
                        fate === "left"
                          ? "settings.erase.offerReceived"
                          : "settings.erase.offerMade",
                        { name: nameOf(offeredTo) },
                      ),
                    ]
                  : []),
              ].join(" ")}
            />
          ))}
        </Card>
      )}
      <SectionTitle title={t("settings.erase.data")} />
      <Card flush>
        {EFFECTS.map(([effect, icon]) => (
          <ListRow
            key={effect}
            icon={icon}
            title={t(`settings.erase.${effect}.title`)}
            subtitle={t(`settings.erase.${effect}.text`)}
          />
        ))}
      </Card>
    </Screen>
  );
}
