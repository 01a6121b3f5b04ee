import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Level, LEVELS } from '../domain/programme';
import { colors } from '../theme';
import { useAccent } from './accent';
import { Row } from './Row';
import { Tick } from './Tick';

interface LevelPickerProps {
  value: Level;
  onChange: (level: Level) => void;
}

export function LevelPicker({ value, onChange }: LevelPickerProps) {
  const { t } = useTranslation();
  const accent = useAccent();
  return (
    <View role="radiogroup" aria-label={t('onboarding.levelTitle')}>
      {LEVELS.map((level) => (
        <Row
          key={level}
          role="radio"
          aria-checked={level === value}
          title={t(`common.levels.${level}.name`)}
          subtitle={`${t(`common.levels.${level}.description`)}\n${t(`common.levels.${level}.summary`)}`}
          railColor={level === value ? accent : colors.cardStroke}
          trailing={<Tick isChecked={level === value} color={accent} />}
          onPress={() => onChange(level)}
        />
      ))}
    </View>
  );
}
