import { useTranslation } from 'react-i18next';

import { useExerciseLookup } from './useExercises';
import type { SetMetric } from '../domain/exerciseHistory';
import { estimateMinutes, type ExerciseTarget, parseRepRange } from '../domain/programme';
import type { SessionPlan } from '../domain/sessions';
import type { SetValues } from '../domain/setInput';
import { formatDuration, joinDetails } from '../i18n/formatters';
import { useFormatter } from '../i18n/useFormatter';

/** Shorter durations read better in seconds. */
const MIN_SECONDS_AS_MINUTES = 120;

/** Plans, targets and sets as text in the current language. */
export function useTrainingText() {
  const { t } = useTranslation();
  const { language, formatNumber } = useFormatter();
  const getExercise = useExerciseLookup();

  function formatSeconds(seconds: number): string {
    if (seconds < MIN_SECONDS_AS_MINUTES) return t('session.units.seconds', { value: seconds });
    const value = seconds % 60 === 0 ? seconds / 60 : formatDuration(seconds);
    return t('session.units.minutes', { value });
  }

  function formatMetric(value: number, metric: SetMetric): string {
    if (metric === 'durationSeconds') return formatSeconds(value);
    return metric === 'reps'
      ? t('session.units.reps', { count: value })
      : t('session.units.kg', { value: formatNumber(value) });
  }

  /** "62.5 kg × 8", "12 reps" or "45 s". */
  function formatSet({ loadKg, reps, durationSeconds }: SetValues): string {
    const duration = durationSeconds === null ? null : formatSeconds(durationSeconds);
    if (loadKg === null) return duration ?? formatMetric(reps, 'reps');
    return `${formatMetric(loadKg, 'loadKg')}\u00A0×\u00A0${duration ?? reps}`;
  }

  /** "62.5 × 8", for a column of the set table. */
  function formatShortSet(values: SetValues): string {
    const { loadKg, reps, durationSeconds } = values;
    if (loadKg === null) return formatSet(values);
    const amount = durationSeconds === null ? reps : formatSeconds(durationSeconds);
    return `${formatNumber(loadKg)} ×\u00A0${amount}`;
  }

  function formatTargetAmount({ exerciseId, reps }: ExerciseTarget): string {
    const range = reps.replace('-', '–');
    if (getExercise(exerciseId).measurementType === 'reps') return range;
    const { min, max } = parseRepRange(reps);
    return min === max ? formatSeconds(min) : t('session.units.seconds', { value: range });
  }

  /** "3 × 8–10 each side" or "20 min". */
  function formatTarget(target: ExerciseTarget): string {
    const { measurementType, isPerSide } = getExercise(target.exerciseId);
    const amount = formatTargetAmount(target);
    const isSingleDuration = measurementType === 'duration' && target.sets === 1;
    const text = isSingleDuration ? amount : `${target.sets} × ${amount}`;
    return isPerSide ? t('session.perSide', { target: text }) : text;
  }

  /** "Day 37 · Lower body", or the name of a rotation. */
  function formatPlanTitle({ dayIndex, name }: SessionPlan): string {
    return joinDetails(dayIndex !== null && t('body.day', { dayIndex }), name[language]);
  }

  /** "6 exercises · 45 min". */
  function formatPlanSize({ items }: SessionPlan): string {
    return joinDetails(
      t('session.exerciseCount', { count: items.length }),
      t('session.units.minutes', { value: estimateMinutes(items, getExercise) }),
    );
  }

  return { formatMetric, formatSet, formatShortSet, formatTarget, formatPlanTitle, formatPlanSize };
}
