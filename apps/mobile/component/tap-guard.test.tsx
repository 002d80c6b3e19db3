import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Switch } from "react-native";
import { Button } from "./button";
import { Stepper } from "./stepper";
import { SwitchRow } from "./switch-row";
import { TapGuard } from "./tap-guard";

let now = 0;
beforeEach(() => void (now += 10_000));

/** As React Native does: the guard is asked first, and may end the search for a responder. */
function touch(control, { after = 0, y = 500, liftsAtY = y } = {}) {
  const guard = screen.root.props;
  const target = control.props.accessibilityLabel ?? control.props["aria-label"];
  const event = (pageY) => ({ nativeEvent: { pageX: 100, pageY, timestamp: now, target } });
  const stopPropagation = jest.fn();
  now += after;
  guard.onStartShouldSetResponderCapture({ ...event(y), stopPropagation });
  now += 50;
  if (control.type === Switch) fireEvent(control, "valueChange", !control.props.value);
  else if (stopPropagation.mock.calls.length === 0 && liftsAtY === y) fireEvent.press(control);
  guard.onTouchEnd(event(liftsAtY));
}
const button = (name) => screen.getByRole("button", { name });

function Controls({ pressed }) {
  const [places, setPlaces] = useState(10);
  const [on, setOn] = useState(false);
  return (
    <TapGuard>
      <Button title="Salvar" onPress={() => pressed.push("Salvar")} />
      <Button title="Não vou" onPress={() => pressed.push("Não vou")} />
      <Stepper label="Vagas" value={places} onChange={setPlaces} min={2} max={30} />
      <SwitchRow label="Avisos" value={on} onChange={setOn} />
    </TapGuard>
  );
}

test.each([
  ["at the same spot, at once", { after: 150, y: 510 }, ["Salvar"]],
  ["at the same spot, a moment later", { after: 400 }, ["Salvar", "Não vou"]],
  ["on the next row, at once", { after: 100, y: 544 }, ["Salvar", "Não vou"]],
])("a second tap %s", (_, second, expected) => {
  const pressed = [];
  render(<Controls pressed={pressed} />);
  touch(button("Salvar"));
  touch(button("Não vou"), second);
  expect(pressed).toEqual(expected);
});

test("a tap just after a swipe from the same spot counts", () => {
  const pressed = [];
  render(<Controls pressed={pressed} />);
  touch(button("Salvar"), { liftsAtY: 300 });
  touch(button("Não vou"), { after: 150 });
  expect(pressed).toEqual(["Não vou"]);
});

test("a stepper takes every tap, and whatever comes in its place does not", () => {
  const pressed = [];
  render(<Controls pressed={pressed} />);
  for (const after of [0, 100, 100]) touch(button(/Aumentar/), { after });
  touch(button("Não vou"), { after: 100 });
  expect(screen.getByText("13")).toBeOnTheScreen();
  expect(pressed).toEqual([]);
});

test("a double tap turns a switch once, and a screen reader can then turn it back", () => {
  render(<Controls pressed={[]} />);
  const toggle = () => screen.UNSAFE_getByType(Switch);
  for (const after of [0, 100]) touch(toggle(), { after });
  expect(toggle().props.value).toBe(true);
  fireEvent(toggle(), "valueChange", false);
  expect(toggle().props.value).toBe(false);
});
