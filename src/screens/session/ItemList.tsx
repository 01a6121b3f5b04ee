import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import { type ComponentRef, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ItemView } from './ItemView';
import type { ActiveItem } from './useActiveItem';
import { EmptyState } from '../../components/EmptyState';
import { ScrollToViewContext, useScrollToView } from '../../components/scrollToView';
import { TapGuard } from '../../components/TapGuard';
import { TextButton } from '../../components/TextButton';
import type { IsoDate } from '../../domain/dates';
import type { SessionItem } from '../../domain/sessionItems';
import type { SetLog } from '../../domain/sessions';
import { sizes, spacing } from '../../theme';

/** Keeps the focused row and its error message above the keyboard. */
const KEYBOARD_OFFSET = 96;

interface ItemListProps {
  date: IsoDate;
  items: readonly SessionItem[];
  activeItem: ActiveItem;
  onEditSet: (setLog: SetLog) => void;
}

export function ItemList({ date, items, activeItem, onEditSet }: ItemListProps) {
  const { t } = useTranslation();
  const { scrollRef, contentRef, scrollToView } =
    useScrollToView<ComponentRef<typeof KeyboardAwareScrollView>>();
  const revealedIndex = useRef(0);
  const loggedSetCount = items.flatMap(({ setLogs }) => setLogs).length;

  function revealIfActivated(index: number, top: number) {
    if (index !== activeItem.index || index === revealedIndex.current) return;
    revealedIndex.current = index;
    scrollRef.current?.scrollTo({ y: top });
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_OFFSET}
      // Scrolling back as the keyboard hides would undo the scroll to the next exercise.
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
    >
      <View ref={contentRef} collapsable={false}>
        <ScrollToViewContext value={scrollToView}>
          <TapGuard layoutKey={loggedSetCount}>
            {items.map((item, index) => (
              <View
                key={item.target.exerciseId}
                onLayout={({ nativeEvent }) => revealIfActivated(index, nativeEvent.layout.y)}
              >
                <ItemView
                  date={date}
                  item={item}
                  isActive={index === activeItem.index}
                  onActivate={() => activeItem.pinAt(index)}
                  onEditSet={onEditSet}
                  onLogSet={() => activeItem.resumeAt(index)}
                  onSwap={() => {
                    activeItem.resumeAt(index);
                    router.navigate(
                      `/exercises/choose?date=${date}&swapId=${item.target.exerciseId}`,
                    );
                  }}
                />
              </View>
            ))}
          </TapGuard>
        </ScrollToViewContext>
      </View>
      {items.length === 0 && <EmptyState icon={Dumbbell} message={t('session.noExercises')} />}
      <View style={styles.addButton}>
        <TextButton
          icon={Plus}
          label={t('session.addExercise')}
          onPress={() => router.navigate(`/exercises/choose?date=${date}`)}
        />
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin },
  addButton: { paddingVertical: spacing.sm },
});
