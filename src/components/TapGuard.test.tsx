import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';
import { TapGuard } from './TapGuard';

const onPress = jest.fn();

function createGuardedButton(layoutKey: number) {
  return (
    <TapGuard layoutKey={layoutKey}>
      <Button label="Delete" onPress={onPress} />
    </TapGuard>
  );
}

function pressAfter(delayMs: number) {
  act(() => jest.advanceTimersByTime(delayMs));
  fireEvent.press(screen.getByRole('button'));
}

beforeEach(() => {
  jest.useFakeTimers();
  onPress.mockClear();
  render(createGuardedButton(2));
});

test('a tap just after mounting is ignored', () => {
  pressAfter(150);
  expect(onPress).not.toHaveBeenCalled();
});

test('of a double tap that changes the layout, only the first tap counts', () => {
  pressAfter(1000);
  screen.rerender(createGuardedButton(1));
  pressAfter(150);
  expect(onPress).toHaveBeenCalledTimes(1);
});
