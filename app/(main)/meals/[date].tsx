export { MealLogScreen as default } from '../../../src/screens/meals/MealLogScreen';
