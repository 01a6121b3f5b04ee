import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../theme';

const EDITIONS = [
  {
    author: 'marcusAurelius',
    work: 'meditations',
    credit: 'translatedBy',
    name: 'George Long',
    year: '1862',
  },
  {
    author: 'epictetus',
    work: 'discourses',
    credit: 'translatedBy',
    name: 'George Long',
    year: '1877',
  },
  {
    author: 'seneca',
    work: 'letters',
    credit: 'translatedBy',
    name: 'Richard M. Gummere',
    year: '1917–25',
  },
  {
    author: 'seneca',
    work: 'dialogues',
    credit: 'translatedBy',
    name: 'Aubrey Stewart',
    year: '1889',
  },
  { author: 'musonius', work: 'lectures', credit: 'editedBy', name: 'Otto Hense', year: '1905' },
  { author: 'diogenes', work: 'lives', credit: 'translatedBy', name: 'R. D. Hicks', year: '1925' },
] as const;

export function SourcesScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header hasBackButton eyebrow={t('about.title')} title={t('about.sources.title')} />}
    >
      <Notice
        icon={Info}
        title={t('about.sources.modelWrittenTitle')}
        message={t('about.sources.modelWritten')}
      />
      <Text color={colors.textSecondary} style={styles.method}>
        {t('about.sources.method')}
      </Text>
      <SectionLabel text={t('about.sources.editions')} />
      {EDITIONS.map(({ author, work, credit, name, year }) => (
        <Row
          key={work}
          title={t(`about.sources.authors.${author}`)}
          subtitle={`${t(`about.sources.works.${work}`)}\n${t(`about.sources.${credit}`, { name, year })}`}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  method: { paddingTop: spacing.lg },
});
