export { PracticeLogScreen as default } from '../../../src/screens/mind/PracticeLogScreen';
