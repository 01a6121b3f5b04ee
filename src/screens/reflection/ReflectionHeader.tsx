import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AutosaveIndicator } from './AutosaveIndicator';
import { Header } from '../../components/Header';
import type { IsoDate } from '../../domain/dates';
import { hasDayText } from '../../domain/dayEntries';
import { useDayLabel } from '../../hooks/useDayLabel';
import type { DayTextDraft } from '../../store/dayTextDraft';

interface ReflectionHeaderProps {
  date: IsoDate;
  draft: DayTextDraft;
  onDelete: () => void;
}

export function ReflectionHeader({ date, draft, onDelete }: ReflectionHeaderProps) {
  const { t } = useTranslation();
  const dayLabel = useDayLabel(date);
  const hasText = useStore(draft.state, ({ text }) => hasDayText(text));
  const deleteAction = { icon: Trash, label: t('reflection.deleteEntry'), onPress: onDelete };
  return (
    <>
      <Header
        hasBackButton
        eyebrow={dayLabel}
        title={t('reflection.title')}
        action={hasText ? deleteAction : undefined}
      />
      <AutosaveIndicator draft={draft} />
    </>
  );
}
