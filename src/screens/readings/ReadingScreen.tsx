import { router, useLocalSearchParams } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Library from 'lucide-react-native/icons/library';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MarkReadButton } from './MarkReadButton';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { ReflectionPrompt } from '../../components/ReflectionPrompt';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { getReading } from '../../content/readings';
import type { IsoDate } from '../../domain/dates';
import { getReadingId, isReadingId, splitParagraphs } from '../../domain/readings';
import { useApp } from '../../hooks/useApp';
import { useToday } from '../../hooks/useClock';
import { useDateParam } from '../../hooks/useDateParam';
import { useRecords } from '../../hooks/useRecords';
import { useFormatter } from '../../i18n/useFormatter';
import { setBookmarked } from '../../store/readings';
import { saveOrOfferRetry } from '../../store/toast';
import { colors, spacing } from '../../theme';
import { NotFoundScreen } from '../errors/NotFoundScreen';

interface ReadingViewProps {
  id: number;
  /** The day whose reading this is, or null when it was opened from the list. */
  date: IsoDate | null;
}

function ReadingView({ id, date }: ReadingViewProps) {
  const { t } = useTranslation();
  const app = useApp();
  const reading = getReading(useFormatter().language, id);
  const isBookmarked = useRecords(({ undated }) =>
    undated.bookmark.some(({ readingId }) => readingId === id),
  );

  const header = (
    <Header
      hasBackButton
      eyebrow={date ? t('readings.morningReading') : t('readings.numbered', { id })}
      title={reading.title}
      action={{
        icon: Bookmark,
        label: t(isBookmarked ? 'readings.removeBookmark' : 'readings.addBookmark'),
        isActive: isBookmarked,
        onPress: () => saveOrOfferRetry(app, () => setBookmarked(app, id, !isBookmarked)),
      }}
    />
  );

  return (
    <Screen header={header} footer={date && <MarkReadButton date={date} />}>
      <View style={styles.passage}>
        {reading.caution && <Notice title={t('common.caution')} message={reading.caution} />}
        {splitParagraphs(reading).map((paragraph) => (
          <Text key={paragraph} variant="reading" selectable>
            {paragraph}
          </Text>
        ))}
        <Text variant="caption" color={colors.primary}>
          {reading.source}
        </Text>
      </View>
      <ReflectionPrompt label={t('readings.eveningQuestion')} question={reading.reflectionPrompt} />
      {date && (
        <Row
          title={t('readings.all')}
          leading={<Icon icon={Library} />}
          onPress={() => router.navigate('/readings')}
        />
      )}
    </Screen>
  );
}

export function ReadingScreen() {
  const id = Number(useLocalSearchParams<{ id: string }>().id);
  const today = useToday();
  const date = useDateParam() ?? today;
  if (!isReadingId(id)) return <NotFoundScreen />;
  return <ReadingView id={id} date={getReadingId(date) === id ? date : null} />;
}

const styles = StyleSheet.create({
  passage: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
