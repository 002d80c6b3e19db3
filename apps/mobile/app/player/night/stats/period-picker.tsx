import { useState } from "react";
import { Button } from "@/component/button";
import { Chip, ChipRow } from "@/component/chip";
import { Sheet } from "@/component/sheet";

type Props<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A filter with too many choices for a row of chips, such as a season's fifty nights. */
export function PeriodPicker<Value>({ label, options, value, onChange }: Props<Value>) {
  const [open, setOpen] = useState(false);
  const current = options.find((option) => option.value === value)?.label ?? label;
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
                key={String(option.value)}
                role="radio"
                label={option.label}
                selected={option.value === value}
                onPress={() => {
                  onChange(option.value);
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
