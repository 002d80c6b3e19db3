import { useEffect } from "react";
import type { FieldValues, Path, PathValue, UseFormReturn } from "react-hook-form";
import { keepDraft, recallDraft, useDraftUntilClosed } from "./drafts";

/**
 * `useDraft` for a whole form. Only the fields that were changed are kept, so the others show what
 * is true after the reload.
 */
export function useFormDraft<Values extends FieldValues, Output>(
  name: string,
  { setValue, subscribe }: UseFormReturn<Values, unknown, Output>,
): void {
  useDraftUntilClosed(name);
  useEffect(() => {
    const changed = { ...(recallDraft(name) as FieldValues | undefined) };
    for (const [field, value] of Object.entries(changed)) {
      setValue(field as Path<Values>, value as PathValue<Values, Path<Values>>, {
        shouldDirty: true,
      });
    }
    return subscribe({
      formState: { values: true },
      callback({ name: path, values }) {
        const [field] = path?.split(".") ?? [];
        if (!field) return;
        changed[field] = values[field] as unknown;
        keepDraft(name, { ...changed });
      },
    });
  }, [name, setValue, subscribe]);
}
