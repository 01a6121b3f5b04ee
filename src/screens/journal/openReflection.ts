import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import type { IsoDate } from '../../domain/dates';

export function openReflection(date: IsoDate): void {
  Keyboard.dismiss();
  router.navigate(`/reflection/${date}`);
}
