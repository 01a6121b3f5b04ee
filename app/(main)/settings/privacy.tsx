export { PrivacyScreen as default } from '../../../src/screens/about/PrivacyScreen';
