import {
  PROGRAMME_DAY_COUNT,
  type Level,
  type ProgrammeDay,
  type Rotation,
} from '../domain/programme';

function loadProgramme(level: Level): readonly ProgrammeDay[] {
  switch (level) {
    case 'beginner':
      return require('../../assets/content/programmes/beginner.json') as ProgrammeDay[];
    case 'intermediate':
      return require('../../assets/content/programmes/intermediate.json') as ProgrammeDay[];
    case 'advanced':
      return require('../../assets/content/programmes/advanced.json') as ProgrammeDay[];
  }
}

/** Throws a `RangeError` unless `dayIndex` is an integer from 1 to 365. */
export function getProgrammeDay(level: Level, dayIndex: number): ProgrammeDay {
  const day = loadProgramme(level)[dayIndex - 1];
  if (!day) {
    throw new RangeError(
      `dayIndex must be an integer from 1 to ${PROGRAMME_DAY_COUNT}, received ${dayIndex}.`,
    );
  }
  return day;
}

export function listRotations(): readonly Rotation[] {
  return require('../../assets/content/rotations.json') as Rotation[];
}

export function getRotation(id: string): Rotation | undefined {
  return listRotations().find((rotation) => rotation.id === id);
}
