import type { AppContext } from './appContext';
import type { RecordState } from './recordStore';
import { getDamageId, isFailedRead, omitDismissedDamage } from '../domain/damage';
import type { Damage } from '../domain/records';

/** Loads every month and repeats failed reads. The result's `damage` lists all that it lacks. */
export async function loadAllRecords({ records }: AppContext): Promise<RecordState> {
  await records.loadHistory();
  await records.retryFailedReads();
  return records.state.getState();
}

export function selectUndismissedDamage({ damage, undated }: RecordState): Damage[] {
  return omitDismissedDamage(damage, undated.dismissedDamage);
}

/** Failed reads stay announced, because their partitions refuse writes. */
export function dismissPermanentDamage({ records }: AppContext): Promise<void> {
  return records.updateUndated('dismissedDamage', (dismissedDamage) => {
    const permanentDamage = records.state.getState().damage.filter((item) => !isFailedRead(item));
    const additions = omitDismissedDamage(permanentDamage, dismissedDamage);
    return [...dismissedDamage, ...additions.map((item) => ({ id: getDamageId(item) }))];
  });
}
