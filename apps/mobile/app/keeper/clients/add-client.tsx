import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { ClientSheet } from "./client-sheet";

export function AddClient({ date }: { date?: string }) {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  return (
    <>
      <Button
        variant="outline"
        icon="add"
        title={t("bookings.outside.add")}
        onPress={() => setAdding(true)}
      />
      {adding && <ClientSheet date={date} onClose={() => setAdding(false)} />}
    </>
  );
}
