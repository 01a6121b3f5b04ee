export { PastDayScreen as default } from '../../../src/screens/today/PastDayScreen';
