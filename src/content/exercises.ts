import type { Exercise } from '../domain/exercises';

let exercises: readonly Exercise[] | undefined;
let exercisesById: ReadonlyMap<string, Exercise> | undefined;

export function listBundledExercises(): readonly Exercise[] {
  exercises ??= [
    require('../../assets/content/exercises/bodyweight.json') as Exercise[],
    require('../../assets/content/exercises/dumbbell.json') as Exercise[],
    require('../../assets/content/exercises/barbell.json') as Exercise[],
    require('../../assets/content/exercises/kettlebell.json') as Exercise[],
    require('../../assets/content/exercises/band.json') as Exercise[],
    require('../../assets/content/exercises/cable.json') as Exercise[],
    require('../../assets/content/exercises/machine.json') as Exercise[],
    require('../../assets/content/exercises/pull-up-bar.json') as Exercise[],
    require('../../assets/content/exercises/conditioning.json') as Exercise[],
    require('../../assets/content/exercises/mobility.json') as Exercise[],
  ].flat();
  return exercises;
}

export function getBundledExercise(id: string): Exercise | undefined {
  exercisesById ??= new Map(listBundledExercises().map((exercise) => [exercise.id, exercise]));
  return exercisesById.get(id);
}
