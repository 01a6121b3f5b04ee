import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_FIGURE_SCALE, SetLabelCells, tableStyles } from './SetTable';
import { Text } from '../../components/Text';
import { Tick } from '../../components/Tick';
import { Touchable } from '../../components/Touchable';
import type { SetLog } from '../../domain/sessions';
import { formatSetInput, type SetFields, type SetRow } from '../../domain/setInput';
import { useTrainingText } from '../../hooks/useTrainingText';
import { joinLabel } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';
import { colors } from '../../theme';

interface LoggedSetRowProps {
  row: SetRow;
  setLog: SetLog;
  fields: SetFields;
  onEdit: (setLog: SetLog) => void;
}

export function LoggedSetRow({ row, setLog, fields, onEdit }: LoggedSetRowProps) {
  const { t } = useTranslation();
  const { formatSet } = useTrainingText();
  const input = formatSetInput(setLog, fields, useFormatter().language);
  return (
    <Touchable
      aria-label={joinLabel(t('session.editSet', { setNo: row.setNo }), formatSet(setLog))}
      onPress={() => onEdit(setLog)}
      style={tableStyles.row}
    >
      <SetLabelCells row={row} />
      {fields.map((field) => (
        <Text
          key={field}
          variant="figure"
          isCentered
          maxFontSizeMultiplier={MAX_FIGURE_SCALE}
          style={tableStyles[field]}
        >
          {input[field] || '—'}
        </Text>
      ))}
      <View style={tableStyles.tick}>
        <Tick isChecked color={colors.train} />
      </View>
    </Touchable>
  );
}
