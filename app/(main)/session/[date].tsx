export { SessionScreen as default } from '../../../src/screens/session/SessionScreen';
