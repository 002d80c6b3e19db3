import { useState } from "react";
import { Button } from "@/component/button";
import { Chip, ChipRow } from "@/component/chip";
import { Sheet } from "@/component/sheet";

type Props<Value> = {
  label: string;
  options: Value[];
  nameOf: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
};

/** A filter with too many choices for a row of chips, such as a season's fifty nights. */
export function PeriodPicker<Value>({ label, options, nameOf, value, onChange }: Props<Value>) {
  const [open, setOpen] = useState(false);
  const current = nameOf(value);
  return (
    <>
      <Button
        small
        variant="outline"
        icon="chevron-down"
        title={current}
        label={`${label}: ${current}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <ChipRow wrap>
            {options.map((option) => (
              <Chip
                key={String(option)}
                role="radio"
                label={nameOf(option)}
                selected={option === value}
                onPress={() => {
                  onChange(option);
                  setOpen(false);
                }}
              />
            ))}
          </ChipRow>
        </Sheet>
      )}
    </>
  );
}
