export { RingScreen as default } from '../../src/screens/devices/RingScreen';
