import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { DEFAULT_NOW, type InitialData } from './records';
import { createTestServices, type TestServices } from './services';
import { FakeDateTimePicker } from '../dev/fakes/FakeDateTimePicker';
import { AppProvider } from '../src/AppProvider';
import { type AppContext, createAppContext } from '../src/store/appContext';

/** Longer than any transition or sheet animation, and shorter than the autosave delay. */
const SETTLE_MS = 400;
const SETTLE_STEP_MS = 100;

interface RenderOptions extends InitialData {
  url?: string;
  /** An ISO date and time; local time when it has no offset. */
  now?: string;
  /** Replaces `settings` and `records`. */
  services?: TestServices;
}

export interface RenderedApp {
  app: AppContext;
  services: TestServices;
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances in steps, because the effects of one step start the timers of the next. */
export async function settleUi(): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < SETTLE_MS; elapsedMs += SETTLE_STEP_MS) {
    await advanceTime(SETTLE_STEP_MS);
  }
}

async function mountApp(services: TestServices, url: string): Promise<RenderedApp> {
  const app = createAppContext({ ...services, DateTimePicker: FakeDateTimePicker });
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProvider app={app}>{children}</AppProvider>,
  });
  await settleUi();
  return { app, services };
}

/** Renders the whole app with fakes and fake timers. First launch is complete by default. */
export function renderApp({
  url = '/',
  now = DEFAULT_NOW,
  services,
  ...data
}: RenderOptions = {}): Promise<RenderedApp> {
  jest.useFakeTimers({ now: new Date(now) });
  return mountApp(services ?? createTestServices(data), url);
}

/** Kills the app without any lifecycle event, and launches it again on the same phone. */
export function restartApp(services: TestServices, url = '/'): Promise<RenderedApp> {
  screen.unmount();
  return mountApp(services, url);
}

export async function setForeground(services: TestServices, isForeground: boolean): Promise<void> {
  act(() => services.appLifecycle.setForeground(isForeground));
  await advanceTime(0);
}

type Role = Parameters<typeof screen.getByRole>[0];

/** Presses a control and lets the screen settle. Of several matches, the last is on top. */
export async function pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
  const [control] = screen.getAllByRole(role, { name }).toReversed();
  if (control) fireEvent.press(control);
  await settleUi();
}

export function typeText(label: string | RegExp, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
