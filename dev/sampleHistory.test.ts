import * as v from 'valibot';

import { createSampleHistory } from './sampleHistory';
import { RECORD_TYPES } from '../src/domain/records';
import { RECORD_SCHEMAS } from '../src/storage/recordSchemas';

const OPTIONS = { endDate: '2027-01-11', dayCount: 371 };

test.each([false, true])('every record passes its schema (isHeavy: %s)', (isHeavy) => {
  const history = createSampleHistory({ ...OPTIONS, isHeavy });

  const invalidTypes = RECORD_TYPES.filter(
    (type) => !v.is(v.array(RECORD_SCHEMAS[type]), history[type]),
  );

  expect(invalidTypes).toEqual([]);
});

test('equal seeds give equal histories', () => {
  const options = { ...OPTIONS, dayCount: 10, seed: 7 };

  expect(createSampleHistory(options)).toEqual(createSampleHistory(options));
});

test('a heavy week has the volume that the benchmark specifies', () => {
  const history = createSampleHistory({ ...OPTIONS, dayCount: 7, isHeavy: true });

  expect(history.setLog).toHaveLength(100);
  expect(history.mealLog).toHaveLength(35);
  expect(history.practiceLog).toHaveLength(7);
  expect(history.dayEntry.map((entry) => entry.reflection.length + entry.dayNote.length)).toEqual(
    Array(7).fill(600),
  );
});
