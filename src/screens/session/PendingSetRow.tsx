import Check from 'lucide-react-native/icons/check';
import { use, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { MAX_FIGURE_SCALE, SetLabelCells, tableStyles } from './SetTable';
import { usePendingSet } from './usePendingSet';
import { getKeypadProps, useSetForm } from './useSetForm';
import { Icon } from '../../components/Icon';
import { InlineError, SaveError } from '../../components/InlineError';
import { Input } from '../../components/Input';
import { ScrollToViewContext } from '../../components/scrollToView';
import { Tick } from '../../components/Tick';
import { Touchable } from '../../components/Touchable';
import type { IsoDate } from '../../domain/dates';
import {
  formatSetInput,
  getSetFields,
  type PrefillSources,
  type SetRow,
  type SetValues,
} from '../../domain/setInput';
import { joinLabel } from '../../i18n/formatters';
import { colors, createGlow, radii, sizes, spacing, typography } from '../../theme';

/** On Android a centred single-line input swallows a drag that should scroll the screen. */
const SCROLL_THROUGH_PROPS = Platform.select({
  android: { multiline: true, numberOfLines: 1, submitBehavior: 'blurAndSubmit' } as const,
});

interface PendingSetRowProps {
  row: SetRow;
  date: IsoDate;
  sources: PrefillSources;
  /** Whether this is the first set that is not logged. */
  isNext: boolean;
  onLog: (values: SetValues) => Promise<void>;
}

export function PendingSetRow({ row, date, sources, isNext, onLog }: PendingSetRowProps) {
  const { t } = useTranslation();
  const scrollToView = use(ScrollToViewContext);
  const rowRef = useRef<View>(null);
  const { setNo } = row;
  const fields = getSetFields(sources.exercise);
  const { input, updateInput } = usePendingSet(date, sources, setNo);
  const form = useSetForm({ fields, write: onLog, onSaved: () => Keyboard.dismiss() });
  const errorMessages = fields.flatMap((field) => form.getError(input, field) ?? []);
  const submitSet = () => form.submitSet(input);

  function revealRow() {
    if (rowRef.current) scrollToView?.(rowRef.current);
  }

  return (
    <View ref={rowRef} collapsable={false}>
      <View style={tableStyles.row}>
        <SetLabelCells
          row={row}
          onCopy={(values) => updateInput(formatSetInput(values, fields, sources.language))}
        />
        {fields.map((field) => (
          <Input
            key={field}
            {...getKeypadProps(field)}
            {...SCROLL_THROUGH_PROPS}
            label={joinLabel(t('session.set', { setNo }), t(`session.fields.${field}`))}
            value={input[field]}
            placeholder="—"
            onChangeText={(text) => updateInput({ [field]: text })}
            isInvalid={form.getError(input, field) !== null}
            maxFontSizeMultiplier={MAX_FIGURE_SCALE}
            style={[
              styles.input,
              tableStyles[field],
              isNext ? styles.nextInput : styles.laterInput,
            ]}
          />
        ))}
        <Touchable
          aria-label={t('session.logSet', { setNo })}
          onPress={submitSet}
          style={tableStyles.tick}
        >
          {isNext ? (
            <View style={styles.nextTick}>
              <Icon icon={Check} size={18} color={colors.train} />
            </View>
          ) : (
            <Tick isChecked={false} color={colors.train} />
          )}
        </Touchable>
      </View>
      {errorMessages.map((message) => (
        <View key={message} onLayout={revealRow} style={styles.error}>
          <InlineError message={message} />
        </View>
      ))}
      {form.hasSaveFailed && (
        <View onLayout={revealRow} style={styles.error}>
          <SaveError onRetry={submitSet} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: 0,
    fontFamily: typography.figure.fontFamily,
    fontSize: typography.figure.fontSize,
    textAlign: 'center',
    textAlignVertical: 'center',
  },
  nextInput: { borderColor: colors.train },
  laterInput: { color: colors.textSecondary },
  nextTick: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.train,
    boxShadow: createGlow(colors.train, 12),
  },
  error: { paddingVertical: spacing.xs, paddingRight: spacing.sm },
});
