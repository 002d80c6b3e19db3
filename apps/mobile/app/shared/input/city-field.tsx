import { cleanText, STATES } from "@pelada/core";
import type { StateCode } from "@pelada/core";
import type * as TownList from "@pelada/core/towns";
import { useEffect, useState } from "react";
import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { TextInput } from "react-native";
import { Chip, ChipRow, ChoiceChips } from "@/component/chip";
import { Field } from "@/component/field";
import { Text } from "@/component/text";
import { loadTowns } from "@/services/towns";

export interface City {
  city: string;
  /** Null until the text names one town, or a state is chosen. */
  state: StateCode | null;
}

interface Props {
  value: City;
  onChange: (value: City) => void;
  label?: string;
  error?: string;
  hint?: string;
  dark?: boolean;
  ref?: Ref<TextInput>;
}

const SUGGESTIONS = 4;
const STATE_OPTIONS = STATES.map(({ code }) => code)
  .sort()
  .map((code) => ({ value: code, label: code }));

/** Undefined until the list has loaded. Null if it cannot: the state is then chosen by hand. */
function useTowns(wanted: boolean) {
  const [towns, setTowns] = useState<typeof TownList | null>();
  useEffect(() => {
    if (wanted) loadTowns().then(setTowns, () => setTowns(null));
  }, [wanted]);
  return towns;
}

/** Typed text, completed from the list of Brazil's towns. Its value holds the town's own spelling. */
export function CityField({ value, onChange, dark, ...field }: Props) {
  const { t } = useTranslation();
  // "sao paulo" stays as typed while the value says "São Paulo". Null once a town is settled on.
  const [typed, setTyped] = useState<string | null>(null);
  const text = typed ?? value.city;

  const open = cleanText(text) !== "" && (typed !== null || !value.state);
  const towns = useTowns(open);

  const matches = open ? (towns?.findTowns(text) ?? []) : [];
  const [only] = matches.length === 1 ? matches : [];
  const completions = open && !only ? (towns?.searchTowns(text, SUGGESTIONS) ?? []) : [];
  const suggestions = matches.length > 1 ? matches : completions;
  const unknown = open && towns !== undefined && matches.length === 0;
  const asksState = unknown && (suggestions.length === 0 || !!field.error || !!value.state);

  // Also settles text that was typed before the list had loaded.
  const unsettled = value.state ? undefined : only;
  useEffect(() => {
    if (unsettled) onChange(unsettled);
  }, [unsettled, onChange]);

  return (
    <View className="gap-2">
      <Field
        {...field}
        dark={dark}
        label={field.label ?? t("people.city.label")}
        placeholder={t("people.city.placeholder")}
        icon="business-outline"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={60}
        value={text}
        onChangeText={(city) => {
          setTyped(city);
          onChange({ city, state: null });
        }}
        right={
          value.state && (
            <Text variant="label" color={dark ? "sky" : "going"}>
              {value.state}
            </Text>
          )
        }
      />
      {matches.length > 1 && !field.error && (
        <Text variant="caption" color={dark ? "mist" : "muted"}>
          {t("people.city.whichState")}
        </Text>
      )}
      {suggestions.length > 0 && (
        <ChipRow wrap>
          {suggestions.map((town) => (
            <Chip
              key={town.city + town.state}
              dark={dark}
              tone="done"
              label={`${town.city}, ${town.state}`}
              onPress={() => {
                setTyped(null);
                onChange(town);
              }}
            />
          ))}
        </ChipRow>
      )}
      {asksState && (
        <ChoiceChips
          dark={dark}
          label={t("people.city.state")}
          hint={towns ? t("people.city.unknown") : undefined}
          options={STATE_OPTIONS}
          value={value.state}
          onChange={(state) => onChange({ city: text, state })}
        />
      )}
    </View>
  );
}
