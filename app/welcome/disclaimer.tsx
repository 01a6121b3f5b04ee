export { DisclaimerScreen as default } from '../../src/screens/onboarding/DisclaimerScreen';
