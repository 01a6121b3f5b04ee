import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Segments } from '../../components/Segments';
import { listPractices } from '../../content/practices';
import { type Practice, PRACTICE_TYPES, type PracticeType } from '../../domain/practices';

interface PracticeCatalogProps {
  initialType: PracticeType;
  renderRow: (practice: Practice) => ReactNode;
}

/** The bundled practices, with one segment per type. */
export function PracticeCatalog({ initialType, renderRow }: PracticeCatalogProps) {
  const { t } = useTranslation();
  const [type, setType] = useState(initialType);
  return (
    <View>
      <Segments
        options={PRACTICE_TYPES}
        value={type}
        getLabel={(option) => t(`practices.types.${option}`)}
        onChange={setType}
      />
      {listPractices()
        .filter((practice) => practice.type === type)
        .map((practice) => (
          <Fragment key={practice.id}>{renderRow(practice)}</Fragment>
        ))}
    </View>
  );
}
