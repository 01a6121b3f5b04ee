export { LevelScreen as default } from '../../src/screens/onboarding/LevelScreen';
