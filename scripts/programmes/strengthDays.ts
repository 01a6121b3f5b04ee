import { selectBlockOption } from './calendar';
import { LOAD_HINTS, RESERVE_HINTS } from './loadHints';
import type { Intensity, LevelPlan, Prescription, StrengthTemplate, Week } from './types';
import { getBundledExercise } from '../../src/content/exercises';
import type { Localized } from '../../src/domain/language';
import type { ExerciseTarget } from '../../src/domain/programme';

const DELOAD_SET_FACTOR = 0.6;

/** Only the first lift of a day takes the heaviest loads; the other main lifts stay a step below. */
const SECONDARY_LIFT_INTENSITY: Record<Intensity, Intensity> = {
  light: 'light',
  moderate: 'moderate',
  medium: 'medium',
  heavy: 'medium',
  peak: 'heavy',
};

function isTimedExercise(exerciseId: string): boolean {
  const exercise = getBundledExercise(exerciseId);
  if (!exercise) throw new Error(`exerciseId "${exerciseId}" is not in the exercise library.`);
  return exercise.measurementType === 'duration';
}

function getLoadHint(isTimed: boolean, plan: LevelPlan, week: Week): Localized {
  if (isTimed) return week.isDeload ? LOAD_HINTS.deloadHold : LOAD_HINTS.hold;
  if (week.isDeload) return LOAD_HINTS.deload;
  const repsInReserve = [plan.minRepsInReserve, week.phase.minRepsInReserve].reduce(
    (highest, bound) => (bound > highest ? bound : highest),
    week.repsInReserve,
  );
  return RESERVE_HINTS[repsInReserve];
}

export function buildStrengthItems(
  template: StrengthTemplate,
  plan: LevelPlan,
  week: Week,
): ExerciseTarget[] {
  function buildTarget(exerciseId: string, base: Prescription, extraSets = 0): ExerciseTarget {
    const isTimed = isTimedExercise(exerciseId);
    return {
      exerciseId,
      sets: week.isDeload ? Math.ceil(base.sets * DELOAD_SET_FACTOR) : base.sets + extraSets,
      reps: isTimed ? plan.holdSeconds : base.reps,
      loadHint: getLoadHint(isTimed, plan, week),
      restSeconds: base.restSeconds,
    };
  }

  return [
    ...template.mainLifts.map((lift, index) => {
      const intensity = index === 0 ? week.intensity : SECONDARY_LIFT_INTENSITY[week.intensity];
      return buildTarget(lift[week.phase.cycle], plan.main[intensity], week.extraMainSets);
    }),
    ...template.assistance.map((options) =>
      buildTarget(
        selectBlockOption(options, week),
        plan.assistance,
        week.phase.extraAssistanceSets,
      ),
    ),
    ...template.accessories.map((options) =>
      buildTarget(selectBlockOption(options, week), plan.accessory),
    ),
  ];
}
