export { ExerciseScreen as default } from '../../../src/screens/exercises/ExerciseScreen';
