import { HEALTH_BEHAVIORS } from '../fakes/healthSource';
import { RING_BEHAVIORS } from '../fakes/ringLink';

/** Outside the app's own keys, so the choices survive an erase and a restore. */
export const STAND_IN_SETTINGS_KEY = 'dev/standIns';

export const BEHAVIOR_OPTIONS = {
  notifications: ['working', 'denied', 'failing'],
  health: HEALTH_BEHAVIORS,
  ring: RING_BEHAVIORS,
  writes: ['working', 'failing'],
} as const;

export type StandInName = keyof typeof BEHAVIOR_OPTIONS;
export type Behavior<Name extends StandInName = StandInName> =
  (typeof BEHAVIOR_OPTIONS)[Name][number];

export type StandInSettings = { [Name in StandInName]: Behavior<Name> } & {
  isMenuButtonVisible: boolean;
};

export const DEFAULT_STAND_IN_SETTINGS: StandInSettings = {
  notifications: 'working',
  health: 'working',
  ring: 'working',
  writes: 'working',
  isMenuButtonVisible: true,
};
