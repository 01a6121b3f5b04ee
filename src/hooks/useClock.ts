import { useStore } from 'zustand';

import { useApp } from './useApp';
import type { IsoDate } from '../domain/dates';

export function useToday(): IsoDate {
  return useStore(useApp().clock, ({ today }) => today);
}

export function useHour(): number {
  return useStore(useApp().clock, ({ hour }) => hour);
}

export function useIsForeground(): boolean {
  return useStore(useApp().clock, ({ isForeground }) => isForeground);
}
