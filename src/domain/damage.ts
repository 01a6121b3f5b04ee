import type { Damage, DismissedDamage } from './records';

/** Changes when more records of the partition are affected, so new damage is announced again. */
export function getDamageId({ type, month, kind, recordCount }: Damage): string {
  return [type, month, kind, recordCount].join('/');
}

/** A failed read may succeed later. Every other kind of damage is permanent. */
export function isFailedRead({ kind }: Damage): boolean {
  return kind === 'read_failed';
}

export function omitDismissedDamage(
  damage: readonly Damage[],
  dismissedDamage: readonly DismissedDamage[],
): Damage[] {
  return damage.filter((item) => !dismissedDamage.some(({ id }) => id === getDamageId(item)));
}
