import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme';
import { useAccent } from './accent';
import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';
import { Title } from './Title';

type StepButton = Omit<IconButtonProps, 'icon'>;

interface HeaderProps {
  eyebrow: string;
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  /** Takes the place of the back button, on a tab. */
  leadingAction?: IconButtonProps;
  action?: IconButtonProps;
  /** Arrows on both sides of the title. */
  stepper?: { previous: StepButton; next: StepButton };
}

const EDGE_PADDING = 6;

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Header({
  eyebrow,
  title,
  subtitle,
  hasBackButton,
  leadingAction,
  action,
  stepper,
}: HeaderProps) {
  const { t } = useTranslation();
  const accent = useAccent();
  const titleInset = stepper ? sizes.touchTarget + EDGE_PADDING : sizes.screenMargin;

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.slot}>
          {hasBackButton && (
            <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />
          )}
          {leadingAction && <IconButton {...leadingAction} />}
        </View>
        <Text
          variant="eyebrow"
          color={accent}
          isCentered
          maxFontSizeMultiplier={1.3}
          style={styles.eyebrow}
        >
          {eyebrow}
        </Text>
        <View style={styles.slot}>{action && <IconButton {...action} />}</View>
      </View>
      <View style={styles.row}>
        {stepper && (
          <View style={styles.stepButton}>
            <IconButton icon={ChevronLeft} {...stepper.previous} />
          </View>
        )}
        <View style={[styles.title, !stepper && styles.insetTitle]}>
          <Title text={title} horizontalInset={titleInset} />
        </View>
        {stepper && (
          <View style={styles.stepButton}>
            <IconButton icon={ChevronRight} {...stepper.next} />
          </View>
        )}
      </View>
      {subtitle && (
        <Text
          variant="caption"
          color={colors.textSecondary}
          isCentered
          maxFontSizeMultiplier={1.3}
          style={styles.subtitle}
        >
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: EDGE_PADDING },
  slot: { width: sizes.touchTarget, height: sizes.touchTarget },
  eyebrow: { flex: 1 },
  title: { flex: 1 },
  insetTitle: { paddingHorizontal: sizes.screenMargin - EDGE_PADDING },
  stepButton: { marginVertical: -spacing.sm },
  subtitle: { marginTop: spacing.xs, paddingHorizontal: sizes.screenMargin },
});
