import { getReading, listReadings } from './readings';
import { LANGUAGES } from '../domain/language';
import {
  CAUTION_TOPICS,
  getAuthor,
  getExcerpt,
  type Reading,
  READING_COUNT,
} from '../domain/readings';

const ALL_IDS = Array.from({ length: READING_COUNT }, (_, index) => index + 1);

const CAUTIONED_ADVICE = {
  en: /\bfasting\b|\bskip (a meal|breakfast|lunch|dinner)|\b(cold|ice) (shower|bath|plunge)|\bhold(ing)? (your|the) breath|\bsupplements?\b|\bprotein\b/i,
  de: /\bfasten\b|kalt(e|en)? dusch|eisbad|(atem|luft) an(zu)?halten|nahrungsergänzung|supplement|protein|eiweiß/i,
};

function listIds(readings: Reading[]): number[] {
  return readings.map(({ id }) => id);
}

describe.each(LANGUAGES)('readings in "%s"', (language) => {
  const readings = listReadings(language);

  test('are listed once each, in id order', () => {
    expect(listIds(readings)).toEqual(ALL_IDS);
  });

  test('can each be loaded alone', () => {
    expect(ALL_IDS.map((id) => getReading(language, id))).toEqual(readings);
  });

  test('state their language', () => {
    expect(listIds(readings.filter(({ lang }) => lang !== language))).toEqual([]);
  });

  test('have 60 to 170 words', () => {
    const wordCounts = readings.map(({ text }) => text.split(/\s+/).length);
    expect(wordCounts.filter((count) => count < 60 || count > 170)).toEqual([]);
  });

  test.each(['title', 'text', 'reflectionPrompt'] as const)('have a %s of their own', (field) => {
    expect(new Set(readings.map((reading) => reading[field])).size).toBe(READING_COUNT);
  });

  test('name their source as a paraphrase, ending with the locator', () => {
    const prefix = { en: 'After ', de: 'Nach ' }[language];
    const mislabelled = readings.filter(
      ({ source, citationKey }) =>
        !source.startsWith(prefix) || !source.endsWith(citationKey.replace(/.*:/, ' ')),
    );
    expect(listIds(mislabelled)).toEqual([]);
  });

  test('have a caution exactly when they have a caution topic', () => {
    const mismatched = readings.filter(({ caution, cautionTopic }) => !caution !== !cautionTopic);
    expect(listIds(mismatched)).toEqual([]);
  });

  test('give cautioned advice only with a caution', () => {
    const uncautioned = readings.filter(
      ({ text, caution }) => !caution && CAUTIONED_ADVICE[language].test(text),
    );
    expect(listIds(uncautioned)).toEqual([]);
  });

  test('give no cautioned advice in the parts that Today shows', () => {
    const exposed = readings.filter((reading) =>
      CAUTIONED_ADVICE[language].test(
        `${reading.title} ${getExcerpt(reading)} ${reading.reflectionPrompt}`,
      ),
    );
    expect(listIds(exposed)).toEqual([]);
  });
});

describe('the collection', () => {
  const readings = listReadings('en');

  test('cites the same passages with the same caution topics in both languages', () => {
    const getIdentity = ({ citationKey, cautionTopic }: Reading) => [citationKey, cautionTopic];
    expect(listReadings('de').map(getIdentity)).toEqual(readings.map(getIdentity));
  });

  test('knows the author of every cited work', () => {
    expect(listIds(readings.filter((reading) => !getAuthor(reading)))).toEqual([]);
  });

  test.each(['marcus', 'epictetus', 'seneca'])('has at least 90 readings by %s', (author) => {
    expect(
      readings.filter((reading) => getAuthor(reading) === author).length,
    ).toBeGreaterThanOrEqual(90);
  });

  test('changes author from one day to the next', () => {
    const authors = readings.map(getAuthor);
    expect(listIds(readings.filter((_, index) => authors[index] === authors[index + 1]))).toEqual(
      [],
    );
  });

  test.each(CAUTION_TOPICS)('has at least five cautions on %s within a year', (topic) => {
    const cautioned = readings.filter(
      ({ id, cautionTopic }) => id <= 365 && cautionTopic === topic,
    );
    expect(cautioned.length).toBeGreaterThanOrEqual(5);
  });
});

test('listReadings returns the same objects on every call', () => {
  expect(listReadings('en')[0]).toBe(listReadings('en')[0]);
});
