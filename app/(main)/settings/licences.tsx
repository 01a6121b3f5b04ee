export { LicencesScreen as default } from '../../../src/screens/about/LicencesScreen';
