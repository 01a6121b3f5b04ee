export { AllReadingsScreen as default } from '../../../src/screens/readings/AllReadingsScreen';
