import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { Platform, Share } from "react-native";
import { Button } from "@/component/button";
import { Sheet } from "@/component/sheet";
import { renderScreen } from "@/testing/render";
import { shareText } from "./sharing";

function ClosesAndShares() {
  const [open, setOpen] = useState(true);
  function share() {
    setOpen(false);
    void shareText("Vaga no gol");
  }
  return (
    <Sheet visible={open} title="Vaga" onClose={() => setOpen(false)}>
      <Button title="Enviar" onPress={share} />
    </Sheet>
  );
}

it("on an iPhone, opens the share sheet only once a sheet that the same tap closed has gone", async () => {
  jest.replaceProperty(Platform, "OS", "ios");
  const shared = [];
  jest.spyOn(Share, "share").mockImplementation(async ({ message }) => {
    shared.push({ message, overASheet: screen.queryByText("Enviar") !== null });
  });
  renderScreen(<ClosesAndShares />);
  fireEvent.press(screen.getByText("Enviar"));
  await waitFor(() => expect(shared).toHaveLength(1));
  expect(shared).toEqual([{ message: "Vaga no gol", overASheet: false }]);
});
