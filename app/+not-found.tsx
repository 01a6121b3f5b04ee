export { NotFoundScreen as default } from '../src/screens/errors/NotFoundScreen';
