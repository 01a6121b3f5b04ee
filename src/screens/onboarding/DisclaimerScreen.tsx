import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StepDots } from './StepDots';
import { Button } from '../../components/Button';
import { Disclaimer } from '../../components/Disclaimer';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function DisclaimerScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <Header
          hasBackButton
          eyebrow={t('onboarding.disclaimerEyebrow')}
          title={t('common.disclaimer.title')}
        />
      }
      footer={
        <>
          <Button
            label={t('onboarding.understand')}
            onPress={() => router.navigate('/welcome/level')}
          />
          <StepDots step={2} />
        </>
      }
    >
      <Disclaimer />
    </Screen>
  );
}
