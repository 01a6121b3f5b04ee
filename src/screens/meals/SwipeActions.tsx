import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { addOpacity, colors, radii, spacing } from '../../theme';

export const SWIPE_ACTIONS_WIDTH = 120;

interface SwipeActionsProps {
  onEdit: () => void;
  onDelete: () => void;
  /** The row's offset, injected by SwipeListView. */
  swipeAnimatedValue?: Animated.Value;
}

/**
 * Slides in with the row, because the row is transparent and cannot cover it. Screen readers use
 * the row's accessibility actions instead.
 */
export function SwipeActions({ onEdit, onDelete, swipeAnimatedValue }: SwipeActionsProps) {
  const { t } = useTranslation();
  return (
    <Animated.View
      aria-hidden
      style={[styles.actions, { transform: [{ translateX: swipeAnimatedValue ?? 0 }] }]}
    >
      <Touchable aria-label={t('common.edit')} tabIndex={-1} onPress={onEdit} style={styles.action}>
        <Icon icon={Pencil} size={20} color={colors.textPrimary} />
      </Touchable>
      <Touchable
        aria-label={t('common.delete')}
        tabIndex={-1}
        onPress={onDelete}
        style={[styles.action, styles.deleteAction]}
      >
        <Icon icon={Trash} size={20} color={colors.error} />
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -SWIPE_ACTIONS_WIDTH,
    width: SWIPE_ACTIONS_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  action: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.cardStroke,
  },
  deleteAction: { backgroundColor: addOpacity(colors.error, 0.16) },
});
