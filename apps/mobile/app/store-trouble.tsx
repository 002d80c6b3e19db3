import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { EmptyState } from "@/component/empty-state";
import { Screen } from "@/component/screen";
import { resume } from "@/data/account";
import type { Status } from "@/data/status";

type Trouble = Exclude<Status["phase"], "starting" | "signedOut" | "ready">;

/** Why the device's database is not open, and the way to open it. */
export function StoreTrouble({ phase }: { phase: Trouble }) {
  const { t } = useTranslation();
  const [opening, setOpening] = useState(false);
  const open = () => {
    setOpening(true);
    void resume().then(() => setOpening(false));
  };
  return (
    <Screen ground="navy">
      <EmptyState dark title={t(`signIn.${phase}.title`)} text={t(`signIn.${phase}.text`)}>
        {phase !== "insecure" && (
          <Button title={t(`signIn.${phase}.action`)} loading={opening} onPress={open} />
        )}
      </EmptyState>
    </Screen>
  );
}
