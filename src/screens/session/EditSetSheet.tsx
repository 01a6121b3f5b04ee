import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, type StoreApi, useStore } from 'zustand';

import { getKeypadProps, useSetForm } from './useSetForm';
import { Field } from '../../components/Field';
import { FormFooter } from '../../components/FormFooter';
import { Sheet } from '../../components/Sheet';
import { useSheet } from '../../components/useSheet';
import type { SetLog } from '../../domain/sessions';
import { formatSetInput, getSetFields, type SetField, type SetInput } from '../../domain/setInput';
import { useApp } from '../../hooks/useApp';
import { useExerciseLookup } from '../../hooks/useExercises';
import { joinDetails } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';
import { deleteSet, restoreSet, updateSet } from '../../store/setLogs';
import { offerUndo, saveOrOfferRetry } from '../../store/toast';

interface SetInputFieldProps {
  draft: StoreApi<SetInput>;
  field: SetField;
  getError: (input: SetInput, field: SetField) => string | null;
}

function SetInputField({ draft, field, getError }: SetInputFieldProps) {
  const { t } = useTranslation();
  const value = useStore(draft, (input) => input[field]);
  const error = useStore(draft, (input) => getError(input, field));
  return (
    <Field
      {...getKeypadProps(field)}
      label={t(`session.fields.${field}`)}
      value={value}
      onChangeText={(text) => draft.setState({ [field]: text })}
      error={error}
    />
  );
}

export function EditSetSheet({ setLog, onClose }: { setLog: SetLog; onClose: () => void }) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const app = useApp();
  const sheet = useSheet(onClose);
  const exercise = useExerciseLookup()(setLog.exerciseId);
  const fields = getSetFields(exercise);
  const storedInput = formatSetInput(setLog, fields, language);
  const [draft] = useState(() => createStore(() => storedInput));
  const form = useSetForm({
    fields,
    write: (values) => updateSet(app, setLog, values),
    onSaved: sheet.close,
  });

  function removeSet() {
    saveOrOfferRetry(app, async () => {
      await deleteSet(app, setLog);
      offerUndo(app, t('session.setDeleted'), () => restoreSet(app, setLog));
    });
  }

  return (
    <Sheet
      sheet={sheet}
      title={joinDetails(t('session.set', { setNo: setLog.setNo }), exercise.name[language])}
      hasUnsavedInput={() => fields.some((field) => draft.getState()[field] !== storedInput[field])}
      footer={
        <FormFooter
          hasSaveFailed={form.hasSaveFailed}
          onSave={() => form.submitSet(draft.getState())}
          onDelete={() => sheet.closeThen(removeSet)}
        />
      }
    >
      {fields.map((field) => (
        <SetInputField key={field} draft={draft} field={field} getError={form.getError} />
      ))}
    </Sheet>
  );
}
