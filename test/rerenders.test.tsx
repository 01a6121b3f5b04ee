import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildDayEntry, TODAY } from './records';
import { advanceTime, pressControl, renderApp, settleUi, typeText } from './renderApp';
import { layOutTabs } from './tabLayout';
import { SECOND_MS } from '../src/domain/dates';
import { BodyScreen } from '../src/screens/body/BodyScreen';
import { ExerciseBrowser } from '../src/screens/exercises/ExerciseBrowser';
import { JournalScreen } from '../src/screens/journal/JournalScreen';
import { MealSheet } from '../src/screens/meals/MealSheet';
import { MindScreen } from '../src/screens/mind/MindScreen';
import { ProgressScreen } from '../src/screens/progress/ProgressScreen';
import { AllReadingsScreen } from '../src/screens/readings/AllReadingsScreen';
import { DayTextField } from '../src/screens/reflection/DayTextField';
import { TabsLayout } from '../src/screens/root/TabsLayout';
import { ItemView } from '../src/screens/session/ItemView';
import { RestBar } from '../src/screens/session/RestBar';
import { TimerDial } from '../src/screens/timer/TimerDial';

type Instance = typeof screen.UNSAFE_root;
type Component = Parameters<typeof screen.UNSAFE_root.findAllByType>[0];

const TAB_URLS = ['/body', '/mind', '/journal', '/progress', '/'];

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

/** `action` must re-render part of the first `component`, and nothing outside it. */
async function expectRerenderOnlyIn(component: Component, action: () => unknown) {
  const rerenderedInstances = await listRerenderedInstances(action);
  const allowedInstances = new Set(
    screen.UNSAFE_root.findAllByType(component).slice(0, 1).flatMap(listInstances),
  );
  const unexpectedInstances = rerenderedInstances.filter((item) => !allowedInstances.has(item));

  expect(rerenderedInstances.length).toBeGreaterThan(0);
  expect(unexpectedInstances.map(getName)).toEqual([]);
}

async function expectNoRerenderIn(components: Component[], action: () => unknown) {
  const rerenderedInstances = await listRerenderedInstances(action);
  const watchedInstances = new Set(
    components.flatMap((component) => listInstances(screen.UNSAFE_root.findByType(component))),
  );

  expect(rerenderedInstances.length).toBeGreaterThan(0);
  expect(rerenderedInstances.filter((item) => watchedInstances.has(item)).map(getName)).toEqual([]);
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

test('typing a reflection re-renders only its field', async () => {
  await renderOverAllTabs(`/reflection/${TODAY}`);
  typeText('Evening reflection', 'Cal');

  await expectRerenderOnlyIn(DayTextField, () => typeText('Evening reflection', 'Calm'));
});

test('the first keystroke of a reflection re-renders no tab', async () => {
  await renderOverAllTabs(`/reflection/${TODAY}`);

  await expectNoRerenderIn([TabsLayout], () => typeText('Evening reflection', 'C'));
});

test('an autosave re-renders no tab but Today, which shows the text', async () => {
  await renderOverAllTabs(`/reflection/${TODAY}`);
  typeText('Evening reflection', 'Calm');

  await expectNoRerenderIn([BodyScreen, MindScreen, JournalScreen, ProgressScreen], () =>
    advanceTime(SECOND_MS),
  );
});

test('typing reps re-renders only the card of that exercise', async () => {
  await renderOverAllTabs(`/session/${TODAY}`);

  await expectRerenderOnlyIn(ItemView, () => typeText('Set 1, Reps', '11'));
});

test('typing a meal re-renders only its sheet', async () => {
  await renderOverAllTabs(`/meals/${TODAY}`);
  await pressControl('Add meal');

  await expectRerenderOnlyIn(MealSheet, () => typeText('What you ate', 'Oats'));
});

test.each([
  ['the journal', '/journal', 'Search your reflections', JournalScreen],
  ['the readings', '/readings', 'Search the readings', AllReadingsScreen],
  ['the exercises', `/exercises/choose?date=${TODAY}`, 'Search exercises', ExerciseBrowser],
])('searching %s re-renders no other screen', async (_name, url, label, component) => {
  await renderOverAllTabs(url);

  await expectRerenderOnlyIn(component, () => typeText(label, 'walk'));
});

test('a tick of the rest countdown re-renders only its bar', async () => {
  await renderOverAllTabs(`/session/${TODAY}`);
  await pressControl('Log set 1');
  await settleUi();

  await expectRerenderOnlyIn(RestBar, () => advanceTime(SECOND_MS));
});

test('a tick of the practice timer re-renders only its dial', async () => {
  await renderOverAllTabs('/');
  await pressControl(/^Sit, /);
  await pressControl('Start');

  await expectRerenderOnlyIn(TimerDial, () => advanceTime(SECOND_MS));
});
