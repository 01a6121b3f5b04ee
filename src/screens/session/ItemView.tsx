import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ItemRow } from './ItemRow';
import { LoggedSetRow } from './LoggedSetRow';
import { PendingSetRow } from './PendingSetRow';
import { SetTableHeader } from './SetTable';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { IsoDate } from '../../domain/dates';
import { resizeTarget, type SessionItem } from '../../domain/sessionItems';
import type { SetLog } from '../../domain/sessions';
import { getSetFields, listSetRows } from '../../domain/setInput';
import { useApp } from '../../hooks/useApp';
import { useExerciseLookup, useLastTimeSets } from '../../hooks/useExercises';
import { useTrainingText } from '../../hooks/useTrainingText';
import { joinDetails } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';
import { updateTargets } from '../../store/sessions';
import { logSet } from '../../store/setLogs';
import { saveOrOfferRetry } from '../../store/toast';
import { colors, spacing } from '../../theme';

interface ItemViewProps {
  date: IsoDate;
  item: SessionItem;
  isActive: boolean;
  onActivate: () => void;
  onLogSet: () => void;
  onEditSet: (setLog: SetLog) => void;
  onSwap: () => void;
}

/** A card with the set table while active, otherwise a row. */
export function ItemView(props: ItemViewProps) {
  const { date, item, isActive, onActivate, onLogSet, onEditSet, onSwap } = props;
  const { target } = item;
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { formatTarget } = useTrainingText();
  const app = useApp();
  const exercise = useExerciseLookup()(target.exerciseId);
  const lastTimeSets = useLastTimeSets(exercise.id, date);
  const name = exercise.name[language];

  if (!isActive) {
    return <ItemRow name={name} item={item} lastTimeSets={lastTimeSets} onPress={onActivate} />;
  }

  const fields = getSetFields(exercise);
  const rows = listSetRows(item, lastTimeSets);
  const hasDumbbellLoad = exercise.equipment === 'dumbbell' && fields.includes('load');
  const nextRow = rows.find(({ setLog }) => !setLog);

  function addSet() {
    saveOrOfferRetry(app, () =>
      updateTargets(app, date, (items) => resizeTarget(items, exercise.id, target.sets + 1)),
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.title}>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.2}>
            {name}
          </Text>
          <Text variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={1.5}>
            {joinDetails(formatTarget(target), target.loadHint?.[language])}
            {hasDumbbellLoad && `\n${t('session.dumbbellLoad')}`}
          </Text>
        </View>
        <IconButton
          icon={Info}
          label={t('session.instructions')}
          onPress={() => router.navigate(`/exercises/${exercise.id}`)}
        />
      </View>
      <SetTableHeader fields={fields} />
      {rows.map((row) =>
        row.setLog ? (
          <LoggedSetRow
            key={row.setNo}
            row={row}
            setLog={row.setLog}
            fields={fields}
            onEdit={onEditSet}
          />
        ) : (
          <PendingSetRow
            key={row.setNo}
            row={row}
            date={date}
            sources={{ item, lastTimeSets, exercise, language }}
            isNext={row === nextRow}
            onLog={(values) => {
              onLogSet();
              return logSet(app, date, target, row.setNo, values);
            }}
          />
        ),
      )}
      <View style={styles.actions}>
        <TextButton icon={Plus} label={t('session.addSet')} onPress={addSet} />
        <TextButton icon={Repeat2} label={t('session.swap')} onPress={onSwap} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginVertical: spacing.xs,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  heading: { flexDirection: 'row', alignItems: 'flex-start', marginBottom: spacing.sm },
  title: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginLeft: -spacing.sm - spacing.xs,
  },
});
