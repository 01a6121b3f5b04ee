import * as v from 'valibot';

import { clockTimeSchema, createTextSchema, idSchema, isoDateSchema } from './primitives';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_DOSE_LENGTH,
  MEAL_KINDS,
  MEAL_TYPES,
} from '../../domain/meals';

export const mealLogSchema = v.object({
  id: idSchema,
  date: isoDateSchema,
  time: clockTimeSchema,
  kind: v.picklist(MEAL_KINDS),
  mealType: v.nullable(v.picklist(MEAL_TYPES)),
  description: v.pipe(createTextSchema(MAX_DESCRIPTION_LENGTH), v.nonEmpty()),
  dose: v.nullable(createTextSchema(MAX_DOSE_LENGTH)),
});
