export { ReflectionScreen as default } from '../../../src/screens/reflection/ReflectionScreen';
