import type { Exercise } from './exercises';
import type { Language } from './language';
import { parseRepRange } from './programme';
import type { SessionItem } from './sessionItems';
import { MAX_LOAD_KG, MAX_REPS, type SetLog } from './sessions';

export type SetField = 'load' | 'reps' | 'minutes' | 'seconds';
export type SetFields = readonly [SetField, SetField];
/** The text of each field. Only an exercise's `SetFields` are read. */
export type SetInput = Record<SetField, string>;
export type SetValues = Pick<SetLog, 'reps' | 'loadKg' | 'durationSeconds'>;
/** `duration` is a total of zero seconds. */
export type SetInputError = SetField | 'duration';

export function getSetFields({ measurementType, movementPattern, equipment }: Exercise): SetFields {
  if (measurementType === 'reps') return ['load', 'reps'];
  const isLoadedHold =
    (movementPattern === 'carry' || movementPattern === 'grip') &&
    equipment !== 'bodyweight' &&
    equipment !== 'pull_up_bar';
  return isLoadedHold ? ['load', 'seconds'] : ['minutes', 'seconds'];
}

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function isFieldValid(field: SetField, rawText: string): boolean {
  const text = rawText.trim();
  if (text === '') return field !== 'reps';
  return field === 'load'
    ? /^\d+([.,]\d)?$/.test(text) && parseDecimal(text) <= MAX_LOAD_KG
    : /^\d+$/.test(text) && Number(text) <= MAX_REPS;
}

/** `values` is null unless `errors` is empty. */
export function parseSetInput(
  input: SetInput,
  fields: SetFields,
): { values: SetValues | null; errors: SetInputError[] } {
  const errors = fields.filter((field) => !isFieldValid(field, input[field]));
  if (errors.length > 0) return { values: null, errors };

  const readField = (field: SetField) =>
    fields.includes(field) && input[field].trim() !== '' ? parseDecimal(input[field]) : null;
  const durationSeconds = fields.includes('seconds')
    ? (readField('minutes') ?? 0) * 60 + (readField('seconds') ?? 0)
    : null;
  if (durationSeconds === 0) return { values: null, errors: ['duration'] };
  const values = { reps: readField('reps') ?? 0, loadKg: readField('load'), durationSeconds };
  return { values, errors };
}

/** The inverse of `parseSetInput`. It uses no digit grouping, which would read as a decimal mark. */
export function formatSetInput(values: SetValues, fields: SetFields, language: Language): SetInput {
  const totalSeconds = values.durationSeconds ?? 0;
  const hasMinutes = fields.includes('minutes');
  return {
    load: String(values.loadKg ?? '').replace('.', language === 'de' ? ',' : '.'),
    reps: String(values.reps),
    minutes: String(Math.floor(totalSeconds / 60)),
    seconds: hasMinutes ? String(totalSeconds % 60).padStart(2, '0') : String(totalSeconds),
  };
}

/** The text that the user has typed, by `setNo`. */
export type SetDrafts = Readonly<Record<number, Partial<SetInput>>>;

export interface SetRow {
  setNo: number;
  /** Undefined until the set is logged. */
  setLog: SetLog | undefined;
  lastTimeSet: SetLog | undefined;
}

export function listSetRows(item: SessionItem, lastTimeSets: readonly SetLog[]): SetRow[] {
  return Array.from({ length: item.target.sets }, (_row, index) => ({
    setNo: index + 1,
    setLog: item.setLogs.find(({ setNo }) => setNo === index + 1),
    lastTimeSet: lastTimeSets[index],
  }));
}

export interface PrefillSources {
  item: SessionItem;
  lastTimeSets: readonly SetLog[];
  exercise: Exercise;
  language: Language;
}

/** The duration of conditioning and mobility work is prescribed, so it stays within the target. */
function getFirstPrefill({ item, lastTimeSets, exercise }: PrefillSources): SetValues {
  const { min, max } = parseRepRange(item.target.reps);
  const [lastTimeSet] = lastTimeSets;
  if (exercise.measurementType === 'reps') {
    return lastTimeSet ?? { reps: min, loadKg: null, durationSeconds: null };
  }
  const isPrescribed = ['conditioning', 'mobility'].includes(exercise.movementPattern);
  const seconds = lastTimeSet?.durationSeconds ?? min;
  const durationSeconds = isPrescribed ? Math.min(Math.max(seconds, min), max) : seconds;
  return { reps: 0, loadKg: lastTimeSet?.loadKg ?? null, durationSeconds };
}

/** Each untouched field is prefilled from the previous set, else last time, else the target. */
export function getPendingInput(
  sources: PrefillSources,
  drafts: SetDrafts,
  setNo: number,
): SetInput {
  const { item, exercise, language } = sources;
  const fields = getSetFields(exercise);
  let prefill = getFirstPrefill(sources);
  const buildInput = (draftNo: number) => ({
    ...formatSetInput(prefill, fields, language),
    ...drafts[draftNo],
  });

  for (let earlierNo = 1; earlierNo < setNo; earlierNo++) {
    const setLog = item.setLogs.find((candidate) => candidate.setNo === earlierNo);
    prefill = setLog ?? parseSetInput(buildInput(earlierNo), fields).values ?? prefill;
  }
  return buildInput(setNo);
}
