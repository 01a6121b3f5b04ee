export { LanguageScreen as default } from '../../src/screens/onboarding/LanguageScreen';
