import fc from 'fast-check';

import { convertCustomExercise, type MovementPattern } from './exercises';
import { LANGUAGES } from './language';
import type { SetLog } from './sessions';
import {
  formatSetInput,
  getPendingInput,
  getSetFields,
  listSetRows,
  parseSetInput,
  type PrefillSources,
  type SetDrafts,
  type SetInput,
} from './setInput';
import { buildCustomExercise, buildLoggedSet, buildTarget } from '../../test/trainingRecords';

const REP_FIELDS = ['load', 'reps'] as const;
const TIMED_FIELDS = ['minutes', 'seconds'] as const;

function buildInput(overrides: Partial<SetInput>): SetInput {
  return { load: '', reps: '8', minutes: '', seconds: '', ...overrides };
}

describe('parseSetInput', () => {
  test.each([
    ['', null],
    ['0', 0],
    [' 82,5 ', 82.5],
    ['82.5', 82.5],
    ['1000', 1000],
  ])('reads the load "%s" as %s', (load, loadKg) => {
    expect(parseSetInput(buildInput({ load }), REP_FIELDS).values).toMatchObject({ loadKg });
  });

  test.each(['1000.1', '21,25', '1.000', '-5', '1e2', '82,', 'abc'])(
    'rejects the load "%s"',
    (load) => {
      expect(parseSetInput(buildInput({ load }), REP_FIELDS)).toEqual({
        values: null,
        errors: ['load'],
      });
    },
  );

  test.each(['0', '999'])('accepts %s reps', (reps) => {
    expect(parseSetInput(buildInput({ reps }), REP_FIELDS).values?.reps).toBe(Number(reps));
  });

  test.each(['', '1000', '-1', '8.5', 'ten'])('rejects "%s" reps', (reps) => {
    expect(parseSetInput(buildInput({ reps }), REP_FIELDS).errors).toEqual(['reps']);
  });

  test('sums minutes and seconds', () => {
    const { values } = parseSetInput(buildInput({ minutes: '20', seconds: '5' }), TIMED_FIELDS);
    expect(values).toEqual({ reps: 0, loadKg: null, durationSeconds: 1205 });
  });

  test('rejects a duration of zero', () => {
    expect(parseSetInput(buildInput({}), TIMED_FIELDS).errors).toEqual(['duration']);
  });

  test('reads back every load that formatSetInput writes', () => {
    const property = fc.property(
      fc.nat(10_000),
      fc.constantFrom(...LANGUAGES),
      (tenths, language) => {
        const values = { reps: 5, loadKg: tenths / 10, durationSeconds: null };
        const input = formatSetInput(values, REP_FIELDS, language);
        expect(parseSetInput(input, REP_FIELDS).values).toEqual(values);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('getPendingInput', () => {
  const lastTimeSets = [buildLoggedSet({ loadKg: 60, reps: 7 })];

  function listInputs(sources: {
    setLogs?: SetLog[];
    lastTimeSets?: SetLog[];
    drafts?: SetDrafts;
  }) {
    const prefillSources: PrefillSources = {
      item: { target: buildTarget(), setLogs: sources.setLogs ?? [] },
      lastTimeSets: sources.lastTimeSets ?? [],
      exercise: convertCustomExercise(buildCustomExercise()),
      language: 'en',
    };
    const { item, lastTimeSets: previousSets, exercise } = prefillSources;
    return listSetRows(item, previousSets)
      .map(({ setNo, setLog }) =>
        setLog
          ? formatSetInput(setLog, getSetFields(exercise), 'en')
          : getPendingInput(prefillSources, sources.drafts ?? {}, setNo),
      )
      .map(({ load, reps }) => `${load}x${reps}`);
  }

  test('prefills from the target without history', () => {
    expect(listInputs({})).toEqual(['x10', 'x10', 'x10']);
  });

  test('prefers last time to the target', () => {
    expect(listInputs({ lastTimeSets })).toEqual(['60x7', '60x7', '60x7']);
  });

  test.each<[MovementPattern, number, string]>([
    ['conditioning', 20, '30'],
    ['conditioning', 35, '35'],
    ['mobility', 50, '40'],
    ['core_stability', 50, '50'],
  ])(
    'with a target of 30-40 s, %s after %i s prefills %s s',
    (movementPattern, durationSeconds, expectedSeconds) => {
      const sources: PrefillSources = {
        item: { target: buildTarget({ reps: '30-40' }), setLogs: [] },
        lastTimeSets: [buildLoggedSet({ durationSeconds })],
        exercise: convertCustomExercise(
          buildCustomExercise({ movementPattern, measurementType: 'duration' }),
        ),
        language: 'en',
      };
      expect(getPendingInput(sources, {}, 1).seconds).toBe(expectedSeconds);
    },
  );

  test('prefers the previous set to last time', () => {
    const setLogs = [buildLoggedSet({ loadKg: 62.5 })];
    expect(listInputs({ lastTimeSets, setLogs })).toEqual(['62.5x8', '62.5x8', '62.5x8']);
  });

  test('prefills only the untouched field of a row', () => {
    expect(listInputs({ lastTimeSets, drafts: { 1: { reps: '9' } } })[0]).toBe('60x9');
  });

  test('does not pass invalid text on to later sets', () => {
    expect(listInputs({ lastTimeSets, drafts: { 1: { load: '6,,' } } })[1]).toBe('60x7');
  });
});
