import { AppState, type AppStateStatus } from 'react-native';

import { appLifecycle } from './appLifecycle';

const addEventListener = jest.spyOn(AppState, 'addEventListener');

test.each<[AppStateStatus, boolean]>([
  ['active', true],
  ['unknown', true],
  ['inactive', false],
  ['background', false],
])('a change to %s reports isForeground %s', (status, isForeground) => {
  const listener = jest.fn();
  appLifecycle.onChange(listener);
  AppState.currentState = status;
  addEventListener.mock.lastCall?.[1](status);

  expect(listener.mock.calls).toEqual([[isForeground]]);
});

test('unsubscribing removes the AppState subscription', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = appLifecycle.onChange(jest.fn());
  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
