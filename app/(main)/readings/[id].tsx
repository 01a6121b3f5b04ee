export { ReadingScreen as default } from '../../../src/screens/readings/ReadingScreen';
