import { collectStrings } from './resources';

function flattenStrings(strings: object, prefix = ''): [string, string][] {
  return Object.entries(strings).flatMap(([key, value]: [string, unknown]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenStrings(value as object, `${prefix}${key}.`),
  );
}

function listPlaceholders(strings: [string, string][]) {
  return Object.fromEntries(
    strings.map(([key, text]) => [key, [...new Set(text.match(/{{\w+/g))].sort()]),
  );
}

const english = flattenStrings(collectStrings('en'));
const german = flattenStrings(collectStrings('de'));

test('each German string has the placeholders of its English string', () => {
  expect(listPlaceholders(german)).toEqual(listPlaceholders(english));
});

test('no string is empty', () => {
  expect([...english, ...german].filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('no string exclaims or mentions a streak, badge, score or percentage', () => {
  const forbidden = /!|%|\b(streak|badge|score|abzeichen|punktestand)/i;
  expect([...english, ...german].filter(([, text]) => forbidden.test(text))).toEqual([]);
});
