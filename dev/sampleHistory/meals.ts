import type { SampleDay } from './sampleDay';
import type { Localized } from '../../src/domain/language';
import type { MealLog } from '../../src/domain/meals';

interface MealTemplate extends Pick<MealLog, 'kind' | 'mealType' | 'dose'> {
  hour: string;
  probability: number;
  descriptions: [Localized, ...Localized[]];
}

const MEAL_TEMPLATES: MealTemplate[] = [
  {
    kind: 'meal',
    mealType: 'breakfast',
    dose: null,
    hour: '07',
    probability: 0.9,
    descriptions: [
      { en: 'Oats with berries and yoghurt', de: 'Haferflocken mit Beeren und Joghurt' },
      { en: 'Scrambled eggs on rye', de: 'Rührei auf Roggenbrot' },
      { en: 'Muesli, banana, coffee', de: 'Müsli, Banane, Kaffee' },
    ],
  },
  {
    kind: 'meal',
    mealType: 'lunch',
    dose: null,
    hour: '12',
    probability: 0.85,
    descriptions: [
      { en: 'Lentil soup and bread', de: 'Linsensuppe mit Brot' },
      { en: 'Chicken, rice and broccoli', de: 'Hähnchen, Reis und Brokkoli' },
      { en: 'Chickpea salad with feta', de: 'Kichererbsensalat mit Feta' },
      { en: 'Leftovers from last night', de: 'Reste von gestern Abend' },
    ],
  },
  {
    kind: 'meal',
    mealType: 'snack',
    dose: null,
    hour: '16',
    probability: 0.4,
    descriptions: [
      { en: 'Apple and walnuts', de: 'Apfel und Walnüsse' },
      { en: 'Quark with honey', de: 'Quark mit Honig' },
    ],
  },
  {
    kind: 'meal',
    mealType: 'dinner',
    dose: null,
    hour: '19',
    probability: 0.85,
    descriptions: [
      { en: 'Salmon, potatoes and green beans', de: 'Lachs, Kartoffeln und grüne Bohnen' },
      { en: 'Vegetable curry with tofu', de: 'Gemüsecurry mit Tofu' },
      { en: 'Pasta with tomato sauce', de: 'Nudeln mit Tomatensoße' },
      { en: 'Bread, cheese and salad', de: 'Brot, Käse und Salat' },
    ],
  },
  {
    kind: 'supplement',
    mealType: null,
    dose: '200 mg',
    hour: '21',
    probability: 0.6,
    descriptions: [{ en: 'Magnesium', de: 'Magnesium' }],
  },
];

export function createMeals({ date, language, isHeavy, random }: SampleDay): MealLog[] {
  if (!isHeavy && random.pickBoolean(0.12)) return [];
  return MEAL_TEMPLATES.filter(({ probability }) => isHeavy || random.pickBoolean(probability)).map(
    ({ kind, mealType, dose, hour, descriptions }) => ({
      id: random.createId(),
      date,
      time: `${hour}:${random.pickItem(['00', '10', '15', '30', '45'])}`,
      kind,
      mealType,
      description: random.pickItem(descriptions)[language],
      dose,
    }),
  );
}
