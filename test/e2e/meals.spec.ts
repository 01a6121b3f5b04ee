import { buildMeal, TODAY } from '../records';
import { expect, test } from './fixtures';
import { swipeLeft } from './gestures';

const url = `/meals/${TODAY}`;

test('the meal sheet keeps its input through errors', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
  setWritesFailing,
}) => {
  const mealLog = [
    buildMeal({ id: 'a', date: '2027-01-10', description: 'Chicken and rice' }),
    buildMeal({ id: 'b', date: '2027-01-09', description: 'Greek salad' }),
  ];
  await openApp({ url, records: { mealLog } });
  await checkScreen('meals-empty');
  await pressControl(t('meals.meal.add'));
  await pressControl(t('common.save'));
  await checkScreen('meal-sheet-invalid');

  await page.getByLabel(t('meals.meal.description')).fill('Lentil soup with rye bread');
  await setWritesFailing(true);
  await pressControl(t('common.save'));
  await checkScreen('meal-sheet-failed-save');
  await page.keyboard.press('Escape');
  await checkScreen('meal-sheet-discard');
  await pressControl(t('common.keepEditing'));
  await setWritesFailing(false);
  await pressControl(t('common.retry'));

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Lentil soup with rye bread')).toBeVisible();
});

test('swiping a row reveals Delete, which offers Undo', async ({
  page,
  t,
  openApp,
  checkScreen,
  pressControl,
}) => {
  const mealLog = [
    buildMeal({ id: 'a', description: 'Oats, skyr and blueberries' }),
    buildMeal({
      id: 'b',
      kind: 'supplement',
      mealType: null,
      description: 'Vitamin D',
      dose: '1,000 IU',
    }),
    buildMeal({
      id: 'c',
      time: '12:40',
      mealType: 'lunch',
      description: 'Lentil soup with rye bread. '.repeat(17),
    }),
  ];
  await openApp({ url, records: { mealLog } });
  await checkScreen('meals-filled');
  await pressControl(/Vitamin D/);
  await pressControl(new RegExp(`^${t('common.time')}`));
  await checkScreen('supplement-sheet-edit');
  await pressControl(t('common.close'));

  await expect(page.getByRole('dialog')).toBeHidden();
  await swipeLeft(page.getByRole('button', { name: /Oats/ }));
  await checkScreen('meals-swiped');
  await page.getByLabel(t('common.delete')).first().click();

  await expect(page.getByRole('button', { name: t('common.undo') })).toBeVisible();
  await checkScreen('meals-undo');
});
