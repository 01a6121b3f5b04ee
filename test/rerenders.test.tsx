import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildDayEntry, TODAY } from './records';
import { advanceTime, pressControl, renderApp, settleUi, typeText } from './renderApp';
import { layOutTabs } from './tabLayout';
import { Field } from '../src/components/Field';
import { Header } from '../src/components/Header';
import { SearchField } from '../src/components/SearchField';
import { SECOND_MS } from '../src/domain/dates';
import { ExerciseResults } from '../src/screens/exercises/ExerciseResults';
import { JournalSearch } from '../src/screens/journal/JournalSearch';
import { ReadingResults } from '../src/screens/readings/ReadingResults';
import { AutosaveIndicator } from '../src/screens/reflection/AutosaveIndicator';
import { ReflectionHeader } from '../src/screens/reflection/ReflectionHeader';
import { PendingSetRow } from '../src/screens/session/PendingSetRow';
import { RestBar } from '../src/screens/session/RestBar';
import { TimerDial } from '../src/screens/timer/TimerDial';
import { ReflectionRow } from '../src/screens/today/ReflectionRow';

type Instance = typeof screen.UNSAFE_root;
type Component = Parameters<typeof screen.UNSAFE_root.findAllByType>[0];

const TAB_URLS = ['/body', '/mind', '/journal', '/progress', '/'];
const REFLECTION_LABEL = 'Evening reflection';

function getName({ type }: Instance): string {
  return typeof type === 'string' ? type : type.name;
}

function listInstances(root: Instance): Instance[] {
  return root.findAll(() => true);
}

/** A component that renders gives its children new props objects, even if their values are equal. */
async function listRerenderedInstances(action: () => unknown): Promise<Instance[]> {
  const previousProps = new Set(listInstances(screen.UNSAFE_root).map(({ props }) => props));
  await action();
  return listInstances(screen.UNSAFE_root).filter(({ props }) => !previousProps.has(props));
}

/** `action` must re-render something, and nothing outside the allowed roots. */
async function expectRerenderOnlyIn(listAllowedRoots: () => Instance[], action: () => unknown) {
  const rerenderedInstances = await listRerenderedInstances(action);
  const allowedInstances = new Set(listAllowedRoots().flatMap(listInstances));
  const unexpectedInstances = rerenderedInstances.filter((item) => !allowedInstances.has(item));

  expect(rerenderedInstances.length).toBeGreaterThan(0);
  expect(unexpectedInstances.map(getName)).toEqual([]);
}

async function navigateTo(url: string) {
  act(() => router.navigate(url));
  await settleUi();
}

/** A tab mounts on its first visit and then stays mounted behind other screens. */
async function renderOverAllTabs(url: string) {
  const dayEntry = [buildDayEntry(TODAY, { reflection: 'A slow walk' })];
  await renderApp({ records: { dayEntry } });
  layOutTabs();
  for (const tabUrl of [...TAB_URLS, url]) await navigateTo(tabUrl);
}

function findAll(...components: Component[]): Instance[] {
  return components.flatMap((component) => screen.UNSAFE_root.findAllByType(component));
}

function findField(label: string): Instance[] {
  return findAll(Field).filter(({ props }) => props.label === label);
}

async function openFocusedReflection() {
  await renderOverAllTabs(`/reflection/${TODAY}`);
  fireEvent(screen.getByLabelText(REFLECTION_LABEL), 'focus');
}

test('typing a reflection re-renders only its field', async () => {
  await openFocusedReflection();
  typeText(REFLECTION_LABEL, 'Cal');

  await expectRerenderOnlyIn(
    () => findField(REFLECTION_LABEL),
    () => typeText(REFLECTION_LABEL, 'Calm'),
  );
});

test('the first keystroke of a reflection re-renders only its field and the header', async () => {
  await openFocusedReflection();

  await expectRerenderOnlyIn(
    () => [...findField(REFLECTION_LABEL), ...findAll(ReflectionHeader)],
    () => typeText(REFLECTION_LABEL, 'C'),
  );
});

test('the first keystroke after an autosave re-renders only its field and "Saved"', async () => {
  await openFocusedReflection();
  typeText(REFLECTION_LABEL, 'Calm');
  await advanceTime(SECOND_MS);

  await expectRerenderOnlyIn(
    () => [...findField(REFLECTION_LABEL), ...findAll(AutosaveIndicator)],
    () => typeText(REFLECTION_LABEL, 'Calm.'),
  );
});

test('an autosave re-renders only "Saved" and the row on Today that shows the text', async () => {
  await openFocusedReflection();
  typeText(REFLECTION_LABEL, 'Calm');

  await expectRerenderOnlyIn(
    () => findAll(AutosaveIndicator, ReflectionRow),
    () => advanceTime(SECOND_MS),
  );
});

test('typing reps re-renders only that set and the later ones, which it prefills', async () => {
  await renderOverAllTabs(`/session/${TODAY}`);

  await expectRerenderOnlyIn(
    () => findAll(PendingSetRow).slice(1),
    () => typeText('Set 2, Reps', '11'),
  );
});

test.each([
  ['a meal', `/meals/${TODAY}`, ['Add meal'], 'What you ate'],
  ['a dose', `/meals/${TODAY}`, ['Add supplement'], 'Dose (optional)'],
  ['a logged set', `/session/${TODAY}`, ['Log set 1', /^Edit set 1/], 'Reps'],
  ['a reminder', '/settings', ['Add reminder'], 'Label (optional)'],
  ['a custom exercise', '/body', ['Library', 'New exercise'], 'Name'],
  ['the erase word', '/settings', [/^Erase all data/], 'Type ERASE to confirm'],
])('typing %s re-renders only its field', async (_name, url, controlNames, label) => {
  await renderOverAllTabs(url);
  for (const name of controlNames) await pressControl(name, name === 'Library' ? 'tab' : 'button');

  await expectRerenderOnlyIn(
    () => findField(label),
    () => typeText(label, '11'),
  );
});

test.each([
  ['the journal', '/journal', 'Search your reflections', [JournalSearch]],
  ['the readings', '/readings', 'Search the readings', [SearchField, ReadingResults, Header]],
  [
    'the exercises',
    `/exercises/choose?date=${TODAY}`,
    'Search exercises',
    [SearchField, ExerciseResults],
  ],
])(
  'searching %s re-renders only the field and the results',
  async (_name, url, label, components) => {
    await renderOverAllTabs(url);

    await expectRerenderOnlyIn(
      () => findAll(...components),
      () => typeText(label, 'walk'),
    );
  },
);

test('a tick of the rest countdown re-renders only its bar', async () => {
  await renderOverAllTabs(`/session/${TODAY}`);
  await pressControl('Log set 1');
  await settleUi();

  await expectRerenderOnlyIn(
    () => findAll(RestBar),
    () => advanceTime(SECOND_MS),
  );
});

test('a tick of the practice timer re-renders only its dial', async () => {
  await renderOverAllTabs('/');
  await pressControl(/^Sit, /);
  await pressControl('Start');

  await expectRerenderOnlyIn(
    () => findAll(TimerDial),
    () => advanceTime(SECOND_MS),
  );
});
