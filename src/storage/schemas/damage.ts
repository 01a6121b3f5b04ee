import * as v from 'valibot';

import { createIntegerSchema, idSchema } from './primitives';
import { isIsoDate } from '../../domain/dates';
import { DAMAGE_KINDS, RECORD_TYPES } from '../../domain/records';

const isoMonthSchema = v.pipe(
  v.string(),
  v.check((month) => isIsoDate(`${month}-01`)),
);

export const damageSchema = v.object({
  type: v.picklist(RECORD_TYPES),
  month: v.nullable(isoMonthSchema),
  kind: v.picklist(DAMAGE_KINDS),
  recordCount: v.nullable(createIntegerSchema(1)),
});

export const dismissedDamageSchema = v.object({ id: idSchema });
