export { BodyScreen as default } from '../../../src/screens/body/BodyScreen';
