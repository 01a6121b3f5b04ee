export { AboutDisclaimerScreen as default } from '../../../src/screens/about/AboutDisclaimerScreen';
