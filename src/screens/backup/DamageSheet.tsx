import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDamageText } from './useDamageText';
import { Button } from '../../components/Button';
import { InlineError, SaveError } from '../../components/InlineError';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { getDamageId, isFailedRead } from '../../domain/damage';
import { useApp } from '../../hooks/useApp';
import { useRecords } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { joinDetails } from '../../i18n/formatters';
import { dismissPermanentDamage } from '../../store/damage';
import { colors } from '../../theme';

interface DamageSheetProps {
  isDismissible?: boolean;
  onClose: () => void;
}

export function DamageSheet({ isDismissible, onClose }: DamageSheetProps) {
  const { t } = useTranslation();
  const app = useApp();
  const save = useSave();
  const sheet = useSheet(onClose);
  const { formatMonth, formatKind } = useDamageText();
  const damage = useRecords((state) => state.damage);
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const hasFailedRead = damage.some(isFailedRead);

  function handleRetried() {
    if (app.records.state.getState().damage.some(isFailedRead)) setHasRetryFailed(true);
    else sheet.close();
  }

  const footer = (
    <>
      {save.hasFailed && <SaveError onRetry={save.retry} />}
      {hasFailedRead && (
        <>
          {hasRetryFailed && <InlineError message={t('backup.damage.stillFailing')} />}
          <Button
            label={t('backup.damage.tryAgain')}
            onPress={() => save.run(() => app.records.retryFailedReads(), handleRetried)}
          />
          <Button
            variant="quiet"
            isDestructive
            label={t('backup.damage.continueWithout')}
            onPress={() => save.run(() => app.records.setAsideFailedReads(), sheet.close)}
          />
        </>
      )}
      {!hasFailedRead && isDismissible && (
        <Button
          label={t('backup.damage.dismiss')}
          onPress={() => save.run(() => dismissPermanentDamage(app), sheet.close)}
        />
      )}
    </>
  );

  return (
    <Sheet sheet={sheet} title={t('backup.damage.title')} footer={footer}>
      <Text color={colors.textSecondary}>
        {t('backup.damage.kept')}{' '}
        {t(hasFailedRead ? 'backup.damage.failedReadAdvice' : 'backup.damage.permanentAdvice')}
      </Text>
      <View>
        {damage.map((item) => (
          <Row
            key={getDamageId(item)}
            railColor={colors.warning}
            title={t(`backup.types.${item.type}`)}
            subtitle={joinDetails(formatMonth(item), formatKind(item))}
          />
        ))}
      </View>
    </Sheet>
  );
}
