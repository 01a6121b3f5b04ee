import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { SetFields, SetRow, SetValues } from '../../domain/setInput';
import { useTrainingText } from '../../hooks/useTrainingText';
import { colors, sizes, spacing } from '../../theme';

/** The largest font scales at which "999.9" and the column names fit on a 320 pt screen. */
export const MAX_FIGURE_SCALE = 1.4;
const MAX_LABEL_SCALE = 1.1;

export function SetTableHeader({ fields }: { fields: SetFields }) {
  const { t } = useTranslation();
  const textProps = {
    variant: 'label',
    color: colors.textTertiary,
    maxFontSizeMultiplier: MAX_LABEL_SCALE,
  } as const;
  return (
    <View aria-hidden style={tableStyles.row}>
      <Text {...textProps} style={tableStyles.setNo}>
        {t('session.columns.setNo')}
      </Text>
      <Text {...textProps} style={tableStyles.lastTime}>
        {t('session.columns.lastTime')}
      </Text>
      {fields.map((field) => (
        <Text key={field} {...textProps} isCentered style={tableStyles[field]}>
          {t(`session.columns.${field}`)}
        </Text>
      ))}
      <View style={tableStyles.tick} />
    </View>
  );
}

interface SetLabelCellsProps {
  row: SetRow;
  /** Makes last time's values a button. */
  onCopy?: (lastTimeSet: SetValues) => void;
}

/** The first two cells of a row: the set's number and last time's values. */
export function SetLabelCells({ row: { setNo, lastTimeSet }, onCopy }: SetLabelCellsProps) {
  const { t } = useTranslation();
  const { formatSet, formatShortSet } = useTrainingText();
  const textProps = { variant: 'caption', maxFontSizeMultiplier: MAX_LABEL_SCALE } as const;
  return (
    <>
      <Text aria-hidden maxFontSizeMultiplier={MAX_LABEL_SCALE} style={tableStyles.setNo}>
        {setNo}
      </Text>
      {lastTimeSet && onCopy ? (
        <Touchable
          aria-label={t('session.copyLastTime', { setNo, value: formatSet(lastTimeSet) })}
          onPress={() => onCopy(lastTimeSet)}
          style={tableStyles.lastTime}
        >
          <Text {...textProps} color={colors.train}>
            {formatShortSet(lastTimeSet)}
          </Text>
        </Touchable>
      ) : (
        <Text {...textProps} aria-hidden color={colors.textTertiary} style={tableStyles.lastTime}>
          {lastTimeSet ? formatShortSet(lastTimeSet) : '—'}
        </Text>
      )}
    </>
  );
}

export const tableStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  setNo: { width: '11%' },
  lastTime: { flex: 1, justifyContent: 'center' },
  load: { width: 70 },
  minutes: { width: 52 },
  reps: { width: 52, marginLeft: spacing.xs },
  seconds: { width: 52, marginLeft: spacing.xs },
  tick: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
