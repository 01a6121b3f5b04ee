export { OnboardingLayout as default } from '../../src/screens/onboarding/OnboardingLayout';
