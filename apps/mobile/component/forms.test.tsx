import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { renderScreen } from "@/testing/render";
import { Button } from "./button";
import { DateField } from "./date-field";
import { FormField } from "./form-field";
import { Header } from "./header";
import { Screen } from "./screen";
import { Stepper } from "./stepper";
import { useDiscardGuard } from "./use-discard-guard";

const press = async (name) => userEvent.press(await screen.findByRole("button", { name }));

function NameForm() {
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: "" },
    resolver: zodResolver(z.object({ name: z.string().min(3, "common.invalid") })),
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const save = handleSubmit(() => {
    allowLeaving();
    navigation.goBack();
  });
  return (
    <Screen
      header={<Header title="Novo grupo" />}
      footer={<Button title="Salvar" onPress={save} />}
    >
      <FormField control={control} name="name" label="Nome" />
    </Screen>
  );
}

test("a wrong field says so and keeps its text; once right, saving leaves without a question", async () => {
  const navigation = renderScreen(<NameForm />);
  await userEvent.type(screen.getByLabelText("Nome"), "Ra");
  await press("Salvar");
  expect(await screen.findByRole("alert")).toHaveTextContent("Confira este campo.");

  await userEvent.type(screen.getByDisplayValue("Ra"), "cha");
  await press("Salvar");
  expect(navigation.getCurrentRoute().name).toBe("Home");
});

test("going back asks before typed text is lost", async () => {
  const navigation = renderScreen(<NameForm />);
  await userEvent.type(screen.getByLabelText("Nome"), "Racha");
  await press("Voltar");
  await press("Continuar editando");
  expect(screen.getByLabelText("Nome")).toHaveDisplayValue("Racha");

  await press("Voltar");
  await press("Descartar");
  expect(navigation.getCurrentRoute().name).toBe("Home");
});

test("a stepper stops at its limit, without drifting", async () => {
  function Rating() {
    const [value, setValue] = useState(4.6);
    return <Stepper label="Nota" value={value} onChange={setValue} min={1} max={4.8} step={0.1} />;
  }
  renderScreen(<Rating />);
  await press("Aumentar Nota");
  expect(screen.getByText("4.7")).toBeOnTheScreen();
  await press("Aumentar Nota");
  expect(screen.getByRole("button", { name: "Aumentar Nota" })).toBeDisabled();
});

test("a date is picked across the year's end, within its limits and with its marks read aloud", async () => {
  const onChange = jest.fn();
  const marks = { "2028-01-01": [{ tone: "warn", label: "Feriado" }] };
  renderScreen(
    <DateField
      label="Dia"
      value={null}
      onChange={onChange}
      today="2027-12-20"
      min="2027-12-20"
      marks={marks}
    />,
  );
  await press("Dia: Escolher data");
  expect(screen.getByRole("button", { name: "19 de dezembro de 2027" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "20 de dezembro de 2027, Hoje" })).toBeEnabled();
  expect(screen.getByRole("button", { name: "Mês anterior" })).toBeDisabled();

  await press("Próximo mês");
  await press("1 de janeiro de 2028, Feriado");
  expect(onChange.mock.calls).toEqual([["2028-01-01"]]);
  expect(screen.queryByText("Janeiro de 2028")).toBeNull();
});
