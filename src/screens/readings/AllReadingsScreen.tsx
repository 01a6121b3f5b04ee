import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReadingResults } from './ReadingResults';
import { type ReadingFilter, useMatchingReadings } from './useMatchingReadings';
import { Chip } from '../../components/Chip';
import { ChipScroller } from '../../components/ChipGroup';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useTextDraft } from '../../components/useTextDraft';
import { type Author, AUTHORS } from '../../domain/readings';
import { sizes, spacing } from '../../theme';

function ReadingsHeader({ filter }: { filter: ReadingFilter }) {
  const { t } = useTranslation();
  const count = useMatchingReadings(filter).readings.length;
  return (
    <Header hasBackButton eyebrow={t('readings.count', { count })} title={t('readings.all')} />
  );
}

export function AllReadingsScreen() {
  const { t } = useTranslation();
  const queryDraft = useTextDraft();
  const [author, setAuthor] = useState<Author | null>(null);
  const [isBookmarksOnly, setIsBookmarksOnly] = useState(false);
  const filter = { queryDraft, author, isBookmarksOnly };

  function clearFilter() {
    queryDraft.setState('');
    setAuthor(null);
    setIsBookmarksOnly(false);
  }

  return (
    <Screen isScrollable={false} header={<ReadingsHeader filter={filter} />}>
      <View style={styles.filters}>
        <SearchField label={t('readings.search')} draft={queryDraft} />
        <ChipScroller>
          <Chip
            role="checkbox"
            icon={Bookmark}
            label={t('readings.bookmarks')}
            isSelected={isBookmarksOnly}
            onPress={() => setIsBookmarksOnly(!isBookmarksOnly)}
          />
          {AUTHORS.map((option) => (
            <Chip
              key={option}
              role="checkbox"
              label={t(`readings.authors.${option}`)}
              isSelected={option === author}
              onPress={() => setAuthor(option === author ? null : option)}
            />
          ))}
        </ChipScroller>
      </View>
      <ReadingResults filter={filter} onClearFilter={clearFilter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    gap: spacing.sm + spacing.xs,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.sm,
  },
});
