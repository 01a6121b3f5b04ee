import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getKeypadProps, useSetForm } from './useSetForm';
import { Field } from '../../components/Field';
import { FormFooter } from '../../components/FormFooter';
import { Sheet } from '../../components/Sheet';
import { useSheet } from '../../components/useSheet';
import type { SetLog } from '../../domain/sessions';
import { formatSetInput, getSetFields } from '../../domain/setInput';
import { useApp } from '../../hooks/useApp';
import { useExerciseLookup } from '../../hooks/useExercises';
import { joinDetails } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';
import { deleteSet, restoreSet, updateSet } from '../../store/setLogs';
import { offerUndo, saveOrOfferRetry } from '../../store/toast';

export function EditSetSheet({ setLog, onClose }: { setLog: SetLog; onClose: () => void }) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const app = useApp();
  const sheet = useSheet(onClose);
  const exercise = useExerciseLookup()(setLog.exerciseId);
  const fields = getSetFields(exercise);
  const storedInput = formatSetInput(setLog, fields, language);
  const [input, setInput] = useState(storedInput);
  const form = useSetForm({
    input,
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
      hasUnsavedInput={fields.some((field) => input[field] !== storedInput[field])}
      footer={
        <FormFooter
          hasSaveFailed={form.hasSaveFailed}
          onSave={form.submitSet}
          onDelete={() => sheet.closeThen(removeSet)}
        />
      }
    >
      {fields.map((field) => (
        <Field
          key={field}
          {...getKeypadProps(field)}
          label={t(`session.fields.${field}`)}
          value={input[field]}
          onChangeText={(text) => setInput({ ...input, [field]: text })}
          error={form.getError(field)}
        />
      ))}
    </Sheet>
  );
}
