import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { listRotations } from '../../content/programme';
import type { Equipment } from '../../domain/exercises';
import type { Rotation } from '../../domain/programme';
import { createRotationPlan, type SessionPlan } from '../../domain/sessions';
import { useExerciseLookup } from '../../hooks/useExercises';
import { useSettings } from '../../hooks/useRecords';
import { useTrainingText } from '../../hooks/useTrainingText';
import { joinDetails } from '../../i18n/formatters';
import { useFormatter } from '../../i18n/useFormatter';
import { addOpacity, colors } from '../../theme';

export function RotationList({ onSelect }: { onSelect: (plan: SessionPlan) => void }) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { formatPlanSize } = useTrainingText();
  const { level } = useSettings();
  const getExercise = useExerciseLookup();
  const rotations = [...listRotations()].sort((first, second) => first.minutes - second.minutes);

  function listEquipment({ items }: Rotation): Equipment[] {
    const equipmentTypes = new Set(items.map((item) => getExercise(item.exerciseId).equipment));
    return [...equipmentTypes].filter((equipment) => equipment !== 'bodyweight');
  }

  function renderRotation(rotation: Rotation) {
    const plan = createRotationPlan(rotation, level);
    const equipmentNames = listEquipment(rotation).map((equipment) =>
      t(`exercises.equipmentTypes.${equipment}`),
    );
    return (
      <Row
        key={rotation.id}
        title={rotation.name[language]}
        subtitle={joinDetails(formatPlanSize(plan), equipmentNames.join(', '))}
        railColor={addOpacity(colors.train, 0.45)}
        onPress={() => onSelect(plan)}
      />
    );
  }

  return (
    <View>
      <SectionLabel text={t('body.noEquipment')} />
      {rotations.filter((rotation) => listEquipment(rotation).length === 0).map(renderRotation)}
      <SectionLabel text={t('body.withEquipment')} />
      {rotations.filter((rotation) => listEquipment(rotation).length > 0).map(renderRotation)}
    </View>
  );
}
