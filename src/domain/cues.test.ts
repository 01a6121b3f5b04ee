import { buildCues, type Cue, findCue } from './cues';
import { PRACTICE_MINUTES } from './practices';
import { getPractice, listPractices } from '../content/practices';

function buildCuesById(practiceId: string, minutes: number): Cue[] {
  const practice = getPractice(practiceId);
  if (!practice) throw new Error(`Unknown practiceId "${practiceId}"`);
  return buildCues(practice, minutes);
}

function listStepNames(cues: Cue[]): string[] {
  return cues.flatMap((cue) =>
    cue.kind === 'step' ? `${cue.step.name.en} ${cue.side ?? ''}`.trim() : [],
  );
}

const stretchIds = listPractices().flatMap(({ id, type }) => (type === 'stretch' ? id : []));

test.each(PRACTICE_MINUTES)(
  'the cues of every practice cover %i minutes without a gap',
  (minutes) => {
    for (const practice of listPractices()) {
      const cues = buildCues(practice, minutes);
      const starts = cues.map(({ startSecond }) => startSecond);
      const ends = cues.map(({ endSecond }) => endSecond);

      expect([...starts, minutes * 60]).toEqual([0, ...ends]);
    }
  },
);

test('a pattern that divides the duration needs no natural breathing', () => {
  expect(buildCuesById('even-breath', 2).at(-1)?.kind).toBe('phase');
});

test('the volume rises, holds, falls and holds with the phases', () => {
  expect(buildCuesById('box-breathing', 2).slice(0, 4)).toMatchObject([
    { startVolume: 0, endVolume: 1 },
    { startVolume: 1, endVolume: 1 },
    { startVolume: 1, endVolume: 0 },
    { startVolume: 0, endVolume: 0 },
  ]);
});

test('two inhales in a row share the full volume', () => {
  expect(buildCuesById('double-sigh', 2).slice(0, 2)).toMatchObject([
    { startVolume: 0, endVolume: 0.6 },
    { startVolume: 0.6, endVolume: 1 },
  ]);
});

test('a short stretch omits positions but never one side', () => {
  expect(listStepNames(buildCuesById('morning-stretch', 2))).toEqual([
    'Overhead reach',
    'Side bend left',
    'Side bend right',
    'Forward fold',
    'Standing lunge left',
    'Standing lunge right',
  ]);
});

test.each(PRACTICE_MINUTES)('a %i-minute stretch holds each position for 20 to 75 s', (minutes) => {
  const holdSeconds = stretchIds
    .flatMap((id) => buildCuesById(id, minutes))
    .map(({ startSecond, endSecond }) => endSecond - startSecond);

  expect(holdSeconds.filter((seconds) => seconds < 20 || seconds > 75)).toEqual([]);
});

test('a sit has the same steps at every duration', () => {
  expect(listStepNames(buildCuesById('view-from-above', 20))).toEqual(
    listStepNames(buildCuesById('view-from-above', 2)),
  );
});

test('a boundary second belongs to the cue that starts there', () => {
  expect(findCue(buildCuesById('box-breathing', 2), 4).startSecond).toBe(4);
});
