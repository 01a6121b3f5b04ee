export { ChooseExerciseScreen as default } from '../../../src/screens/exercises/ChooseExerciseScreen';
