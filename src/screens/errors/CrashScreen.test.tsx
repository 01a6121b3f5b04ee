import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../test/renderApp';

jest.mock('../meals/MealLogScreen', () => ({
  MealLogScreen() {
    throw new Error('Render failed');
  },
}));

test('a screen that throws shows the error screen, which leads back to Today', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await renderApp();
  await pressControl(/^Eat/);
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();

  await pressControl('Back to Today');
  expect(screen.getByRole('heading', { name: '11 January' })).toBeOnTheScreen();
});
