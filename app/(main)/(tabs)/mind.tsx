export { MindScreen as default } from '../../../src/screens/mind/MindScreen';
