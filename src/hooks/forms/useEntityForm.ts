import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { type DefaultValues, type FieldValues, useForm } from "react-hook-form";
import type { z } from "zod";

/** An entity as a form starts with it: any field may still be empty. */
export type Unfilled<T> = { [K in keyof T]: T[K] | null };

/** Fields hand the form parsed values, so the entity's own schema checks it. */
export const useEntityForm = <T extends FieldValues>(
  schema: z.ZodType<T>,
  initial: () => Unfilled<NoInfer<T>>,
  readOnly = false,
) => {
  const [defaultValues] = useState(initial);
  const form = useForm<T>({
    defaultValues: defaultValues as DefaultValues<T>,
    disabled: readOnly,
    resolver: zodResolver(schema as z.ZodType<T, T>),
  });
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;

  // One field can mend another's error, and the library rechecks only the one that changed.
  useEffect(
    () =>
      isSubmitted
        ? subscribe({
            formState: { values: true },
            callback: () => void trigger(),
          })
        : undefined,
    [isSubmitted, subscribe, trigger],
  );
  return form;
};
