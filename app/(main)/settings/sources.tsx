export { SourcesScreen as default } from '../../../src/screens/about/SourcesScreen';
