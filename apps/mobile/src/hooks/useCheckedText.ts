import { useState } from 'react';
import type { z } from 'zod';

export interface CheckedText {
  /** Spread onto a `TextField`. */
  field: { value: string; error: string | null; onChangeText: (text: string) => void };
  /** The value as the schema cleans it, or undefined with the field's error set. */
  check: (text?: string) => string | undefined;
  setError: (message: string) => void;
}

/** One text input, held to the same schema as the server's. Typing clears its error. */
export function useCheckedText(schema: z.ZodType<string, string>, initial = ''): CheckedText {
  const [value, setValue] = useState(initial);
  const [error, setError] = useState<string | null>(null);
  const onChangeText = (text: string): void => {
    setValue(text);
    setError(null);
  };
  const check = (text = value): string | undefined => {
    const result = schema.safeParse(text);
    setError(result.error?.issues[0]?.message ?? null);
    return result.data;
  };
  return { field: { value, error, onChangeText }, check, setError };
}
