import { setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createFeedback } from './feedback';

const mockPlayer = { seekTo: jest.fn(() => Promise.resolve()), play: jest.fn() };

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(() => Promise.resolve()),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('the chime ignores the silent switch and mixes with other audio', () => {
  createFeedback().playChime();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('the chime rewinds and plays', async () => {
  createFeedback().playChime();
  await jest.runAllTimersAsync();

  expect(mockPlayer.seekTo).toHaveBeenCalledWith(0);
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
});

test('the chime does not play until the rewind completes', async () => {
  mockPlayer.seekTo.mockReturnValueOnce(new Promise(() => undefined));
  createFeedback().playChime();
  await jest.runAllTimersAsync();

  expect(mockPlayer.play).not.toHaveBeenCalled();
});

test('keep-awake is released with the tag that activated it', () => {
  const feedback = createFeedback();
  feedback.setKeepAwake(true);
  feedback.setKeepAwake(false);

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('askesis');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('askesis');
});

test('a rejected keep-awake release is handled', () => {
  const rejection = Promise.reject(new Error('The tag is not active'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(deactivateKeepAwake).mockReturnValueOnce(rejection);
  createFeedback().setKeepAwake(false);

  expect(catchSpy).toHaveBeenCalled();
});
