export { RemindersScreen as default } from '../../src/screens/onboarding/RemindersScreen';
