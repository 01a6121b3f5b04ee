import { useStore } from 'zustand';

import { Field, type FieldProps } from './Field';
import type { TextDraft } from './useTextDraft';

interface DraftFieldProps extends Omit<FieldProps, 'value' | 'onChangeText' | 'error'> {
  draft: TextDraft;
  getError: (text: string) => string | null;
}

export function DraftField({ draft, getError, ...fieldProps }: DraftFieldProps) {
  const text = useStore(draft);
  return (
    <Field
      {...fieldProps}
      value={text}
      onChangeText={(newText) => draft.setState(newText)}
      error={getError(text)}
    />
  );
}
