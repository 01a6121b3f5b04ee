import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { Reading } from '../../domain/readings';
import { joinLabel } from '../../i18n/formatters';
import { colors, sizes } from '../../theme';

interface ReadingRowProps {
  reading: Reading;
  isBookmarked: boolean;
}

export function ReadingRow({ reading, isBookmarked }: ReadingRowProps) {
  const { t } = useTranslation();
  const { id, title, source, caution } = reading;
  return (
    <Row
      aria-label={joinLabel(
        title,
        source,
        caution && t('common.caution'),
        isBookmarked && t('readings.bookmarked'),
      )}
      title={title}
      subtitle={source}
      railColor={colors.primary}
      leading={
        <Text
          variant="label"
          color={colors.textTertiary}
          maxFontSizeMultiplier={1}
          style={styles.number}
        >
          {id}
        </Text>
      }
      trailing={
        <>
          {caution && <Icon icon={TriangleAlert} size={sizes.smallIcon} color={colors.warning} />}
          {isBookmarked && (
            <Icon icon={Bookmark} size={sizes.smallIcon} color={colors.primary} isFilled />
          )}
        </>
      }
      onPress={() => router.push(`/readings/${id}`)}
    />
  );
}

const styles = StyleSheet.create({
  number: { width: 28, textAlign: 'center' },
});
