import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  parseSetInput,
  type SetField,
  type SetFields,
  type SetInput,
  type SetValues,
} from '../../domain/setInput';
import { useSave } from '../../hooks/useSave';

interface SetFormOptions {
  fields: SetFields;
  write: (values: SetValues) => Promise<void>;
  onSaved?: () => void;
}

/** Errors appear on the first submit, because "82," is invalid on the way to "82,5". */
export function useSetForm({ fields, write, onSaved }: SetFormOptions) {
  const { t } = useTranslation();
  const save = useSave();
  const [wasSubmitted, setWasSubmitted] = useState(false);

  function submitSet(input: SetInput) {
    setWasSubmitted(true);
    const { values } = parseSetInput(input, fields);
    if (values) save.run(() => write(values), onSaved);
  }

  function getError(input: SetInput, field: SetField): string | null {
    if (!wasSubmitted) return null;
    const { errors } = parseSetInput(input, fields);
    const error = errors.find((code) => (code === 'duration' ? 'seconds' : code) === field);
    return error ? t(`session.errors.${error}`) : null;
  }

  return { submitSet, getError, hasSaveFailed: save.hasFailed };
}

export function getKeypadProps(field: SetField) {
  const inputMode = field === 'load' ? 'decimal' : 'numeric';
  return { inputMode, selectTextOnFocus: true, returnKeyType: 'done' } as const;
}
