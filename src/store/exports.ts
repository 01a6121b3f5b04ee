import type { TFunction } from 'i18next';

import type { AppContext } from './appContext';
import { loadAllRecords } from './damage';
import { createSliceListener } from './scheduling';
import { selectSettings } from './selectors';
import { getBundledExercise } from '../content/exercises';
import { compareText } from '../domain/collections';
import { toIsoDate } from '../domain/dates';
import { hasDayText, hasText } from '../domain/dayEntries';
import type { CustomExercise } from '../domain/exercises';
import type { Language } from '../domain/language';
import type { ProgressListener } from '../domain/progressListener';
import { type DatedRecords, listOldestFirst } from '../domain/records';
import { FORMATTERS } from '../i18n/formatters';
import { BYTE_ORDER_MARK, type CsvRow, formatCsvRows } from '../storage/export/csv';
import { escapeMarkdown } from '../storage/export/markdown';

export const EXPORT_KINDS = ['journal', 'sets', 'meals'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

const SET_COLUMNS = ['date', 'session', 'exercise', 'set', 'reps', 'load', 'duration'] as const;
const MEAL_COLUMNS = ['date', 'time', 'type', 'description', 'dose'] as const;
const JOURNAL_SECTIONS = [
  { field: 'reflection', titleKey: 'reflection.eveningReflection' },
  { field: 'dayNote', titleKey: 'reflection.dayNote' },
] as const;

type Column = (typeof SET_COLUMNS | typeof MEAL_COLUMNS)[number];

interface ExportContext {
  t: TFunction;
  language: Language;
  customExercises: readonly CustomExercise[];
}

interface ExportFormat {
  extension: string;
  mimeType: string;
  formatHeader: (context: ExportContext) => string;
  formatMonth: (records: DatedRecords, context: ExportContext) => string;
}

function formatJournalMonth({ dayEntry }: DatedRecords, { t, language }: ExportContext): string {
  return dayEntry
    .filter(hasDayText)
    .sort((first, second) => compareText(first.date, second.date))
    .flatMap((entry) => [
      `## ${FORMATTERS[language].formatDate(entry.date, 'full')}`,
      ...JOURNAL_SECTIONS.filter(({ field }) => hasText(entry[field])).flatMap(
        ({ field, titleKey }) => [`### ${t(titleKey)}`, escapeMarkdown(entry[field])],
      ),
    ])
    .map((block) => `\n${block}\n`)
    .join('');
}

function getExerciseName(id: string, { language, customExercises }: ExportContext): string {
  const bundledName = getBundledExercise(id)?.name[language];
  return bundledName ?? customExercises.find((exercise) => exercise.id === id)?.name ?? id;
}

function listSetRows({ session, setLog }: DatedRecords, context: ExportContext): CsvRow[] {
  const sessionNames = new Map(session.map(({ id, name }) => [id, name[context.language]]));
  return [...setLog]
    .sort(
      (first, second) => compareText(first.date, second.date) || first.loggedAt - second.loggedAt,
    )
    .map((set) => [
      set.date,
      sessionNames.get(set.sessionId) ?? null,
      getExerciseName(set.exerciseId, context),
      set.setNo,
      set.durationSeconds === null ? set.reps : null,
      set.loadKg,
      set.durationSeconds,
    ]);
}

function listMealRows({ mealLog }: DatedRecords, { t }: ExportContext): CsvRow[] {
  return [...mealLog]
    .sort((first, second) => compareText(first.date + first.time, second.date + second.time))
    .map(({ date, time, mealType, description, dose }) => [
      date,
      time,
      t(mealType ? `meals.types.${mealType}` : 'meals.supplement.name'),
      description,
      dose,
    ]);
}

function createCsvFormat(
  columns: readonly Column[],
  listRows: (records: DatedRecords, context: ExportContext) => CsvRow[],
): ExportFormat {
  return {
    extension: 'csv',
    mimeType: 'text/csv',
    formatHeader: ({ t, language }) => {
      const titles = columns.map((column) => t(`backup.export.columns.${column}`));
      return BYTE_ORDER_MARK + formatCsvRows([titles], language);
    },
    formatMonth: (records, context) => formatCsvRows(listRows(records, context), context.language),
  };
}

const EXPORT_FORMATS: Record<ExportKind, ExportFormat> = {
  journal: {
    extension: 'md',
    mimeType: 'text/markdown',
    formatHeader: ({ t }) => `# ${t('backup.export.journal.title')}\n`,
    formatMonth: formatJournalMonth,
  },
  sets: createCsvFormat(SET_COLUMNS, listSetRows),
  meals: createCsvFormat(MEAL_COLUMNS, listMealRows),
};

/** Shares the records of `kind`, oldest first. Resolves to false when there are none. */
export async function shareExport(
  app: AppContext,
  kind: ExportKind,
  onProgress?: ProgressListener,
): Promise<boolean> {
  const { extension, mimeType, formatHeader, formatMonth } = EXPORT_FORMATS[kind];
  const state = await loadAllRecords(app);
  const context = {
    t: app.i18n.t,
    language: selectSettings(state)?.language ?? 'en',
    customExercises: state.undated.customExercise,
  };

  const onSlice = createSliceListener(onProgress);
  const months = listOldestFirst(state.months);
  let body = '';
  for (const [index, records] of months.entries()) {
    body += formatMonth(records, context);
    await onSlice((index + 1) / months.length);
  }
  if (body === '') return false;

  const name = `askesis-${kind}-${toIsoDate(Date.now())}.${extension}`;
  await app.services.fileExchange.shareFile({ name, mimeType, text: formatHeader(context) + body });
  return true;
}
