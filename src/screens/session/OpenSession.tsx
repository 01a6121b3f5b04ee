import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditSetSheet } from './EditSetSheet';
import { ItemList } from './ItemList';
import { PlanListSheet } from './PlanList';
import { PlanSheet } from './PlanSheet';
import { RestBar } from './RestBar';
import { SessionHeader } from './SessionHeader';
import { SessionOptionsSheet } from './SessionOptionsSheet';
import { useActiveItem } from './useActiveItem';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { SaveError } from '../../components/InlineError';
import { Screen } from '../../components/Screen';
import type { IsoDate } from '../../domain/dates';
import type { SessionPlan, SetLog } from '../../domain/sessions';
import { useApp } from '../../hooks/useApp';
import { useDaySession } from '../../hooks/useDaySession';
import { useSave } from '../../hooks/useSave';
import { closeSession } from '../../store/sessions';
import { colors } from '../../theme';

type OpenSheet =
  | { kind: 'options' | 'plans' }
  | { kind: 'plan'; plan: SessionPlan }
  | { kind: 'set'; setLog: SetLog };

export function OpenSession({ date, plan }: { date: IsoDate; plan: SessionPlan }) {
  const { t } = useTranslation();
  const app = useApp();
  const save = useSave();
  const { status, items } = useDaySession(date);
  const activeItem = useActiveItem(items);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const sheetProps = { date, onClose: () => setOpenSheet(null) };

  const sheet = (
    <>
      {openSheet?.kind === 'options' && (
        <SessionOptionsSheet
          {...sheetProps}
          activeItem={items[activeItem.index]}
          onChangePlan={() => setOpenSheet({ kind: 'plans' })}
        />
      )}
      {openSheet?.kind === 'plans' && (
        <PlanListSheet
          {...sheetProps}
          onSelect={(newPlan) => setOpenSheet({ kind: 'plan', plan: newPlan })}
        />
      )}
      {openSheet?.kind === 'plan' && (
        <PlanSheet {...sheetProps} plan={openSheet.plan} onChosen={() => activeItem.resumeAt(0)} />
      )}
      {openSheet?.kind === 'set' && (
        <EditSetSheet setLog={openSheet.setLog} onClose={sheetProps.onClose} />
      )}
    </>
  );

  const footer = (
    <>
      {save.hasFailed && <SaveError onRetry={save.retry} />}
      <RestBar date={date} />
      <ButtonRow>
        <Button
          variant="quiet"
          label={t('session.skip')}
          onPress={() => save.run(() => closeSession(app, date, 'skipped'))}
        />
        <Button
          label={t('session.finish')}
          onPress={() => save.run(() => closeSession(app, date, 'completed'))}
        />
      </ButtonRow>
    </>
  );

  const optionsAction = {
    icon: Ellipsis,
    label: t('session.options'),
    onPress: () => setOpenSheet({ kind: 'options' }),
  };

  return (
    <Screen
      accent={colors.train}
      isScrollable={false}
      header={<SessionHeader date={date} plan={plan} status={status} action={optionsAction} />}
      sheet={sheet}
      footer={footer}
    >
      <ItemList
        date={date}
        items={items}
        activeItem={activeItem}
        onEditSet={(setLog) => setOpenSheet({ kind: 'set', setLog })}
      />
    </Screen>
  );
}
