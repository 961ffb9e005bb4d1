import { useState } from "react";

/** Shows text as it was typed for as long as it stands for `value`, and `value` once that is set some other way. */
export const useTypedText = <V>(
  value: V,
  onChange: (value: V) => void,
  parse: (text: string) => V,
  format: (value: V) => string,
) => {
  const [typed, setTyped] = useState<{ text: string; value: V } | null>(null);
  return {
    value: typed && Object.is(typed.value, value) ? typed.text : format(value),
    onChangeText: (text: string) => {
      const parsed = parse(text);
      setTyped({ text, value: parsed });
      onChange(parsed);
    },
  };
};
