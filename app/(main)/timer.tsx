export { TimerScreen as default } from '../../src/screens/timer/TimerScreen';
