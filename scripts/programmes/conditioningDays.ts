import { selectBlockOption } from './calendar';
import { LOAD_HINTS } from './loadHints';
import type { BlockOptions, CardioTemplate, IntervalTemplate, Week } from './types';
import { getBundledExercise } from '../../src/content/exercises';
import type { Localized } from '../../src/domain/language';
import type { ExerciseTarget } from '../../src/domain/programme';

const RECOVERY_WALK_MINUTES = 20;
const WARM_UP_MINUTES = 8;
const COOL_DOWN_MINUTES = 5;
const INTERVAL_WORK_SECONDS = 60;
const INTERVAL_REST_SECONDS = 90;

const LEG_STRETCHES: readonly BlockOptions[] = [
  ['wall-calf-stretch', 'supine-hamstring-stretch'],
  ['standing-quad-stretch', 'half-kneeling-hip-flexor-stretch', 'figure-four-stretch'],
];

/** One slot each for the spine, hips and shoulders, and a resting stretch. */
const RECOVERY_MOBILITY: readonly BlockOptions[] = [
  ['cat-cow', 'open-book', 'thread-the-needle'],
  ['adductor-rock-back', 'ninety-ninety-hip-switch', 'lunge-with-rotation', 'deep-squat-hold'],
  ['wall-slide', 'doorway-chest-stretch', 'kneeling-lat-stretch'],
  ['childs-pose', 'supine-twist'],
];

function buildContinuousTarget(
  exerciseId: string,
  minutes: number,
  loadHint: Localized,
): ExerciseTarget {
  return { exerciseId, sets: 1, reps: String(minutes * 60), loadHint, restSeconds: 0 };
}

function buildMobilityItems(slots: readonly BlockOptions[], week: Week): ExerciseTarget[] {
  return slots.map((options) => {
    const exerciseId = selectBlockOption(options, week);
    const isTimed = getBundledExercise(exerciseId)?.measurementType === 'duration';
    return { exerciseId, sets: 1, reps: isTimed ? '45' : '8', loadHint: null, restSeconds: 0 };
  });
}

export function buildCardioItems(template: CardioTemplate, week: Week): ExerciseTarget[] {
  const { cycle } = week.phase;
  return [
    buildContinuousTarget(
      template.exercise[cycle],
      template.baseMinutes[cycle] + week.extraCardioMinutes,
      week.isDeload ? LOAD_HINTS.easyPace : LOAD_HINTS.steadyPace,
    ),
    ...buildMobilityItems(LEG_STRETCHES, week),
  ];
}

export function buildIntervalItems(template: IntervalTemplate, week: Week): ExerciseTarget[] {
  const { cycle } = week.phase;
  return [
    buildContinuousTarget('brisk-walk', WARM_UP_MINUTES, LOAD_HINTS.steadyPace),
    {
      exerciseId: template.exercise[cycle],
      sets: template.baseIntervals[cycle] + week.extraIntervals,
      reps: String(INTERVAL_WORK_SECONDS),
      loadHint: week.isDeload ? LOAD_HINTS.steadyPace : LOAD_HINTS.intervalPace,
      restSeconds: INTERVAL_REST_SECONDS,
    },
    buildContinuousTarget('easy-walk', COOL_DOWN_MINUTES, LOAD_HINTS.easyPace),
  ];
}

export function buildRecoveryItems(week: Week): ExerciseTarget[] {
  return [
    buildContinuousTarget('easy-walk', RECOVERY_WALK_MINUTES, LOAD_HINTS.easyPace),
    ...buildMobilityItems(RECOVERY_MOBILITY, week),
  ];
}
