import type { Language } from '../domain/language';
import { about } from './strings/about';
import { backup } from './strings/backup';
import { body } from './strings/body';
import { common } from './strings/common';
import { devices } from './strings/devices';
import { errors } from './strings/errors';
import { exercises } from './strings/exercises';
import { journal } from './strings/journal';
import { meals } from './strings/meals';
import { notifications } from './strings/notifications';
import { onboarding } from './strings/onboarding';
import { practices } from './strings/practices';
import { progress } from './strings/progress';
import { readings } from './strings/readings';
import { reflection } from './strings/reflection';
import { reminders } from './strings/reminders';
import { session } from './strings/session';
import { settings } from './strings/settings';
import { timer } from './strings/timer';
import { today } from './strings/today';

export function collectStrings<Selected extends Language>(language: Selected) {
  return {
    about: about[language],
    backup: backup[language],
    body: body[language],
    common: common[language],
    devices: devices[language],
    errors: errors[language],
    exercises: exercises[language],
    journal: journal[language],
    meals: meals[language],
    notifications: notifications[language],
    onboarding: onboarding[language],
    practices: practices[language],
    progress: progress[language],
    readings: readings[language],
    reflection: reflection[language],
    reminders: reminders[language],
    session: session[language],
    settings: settings[language],
    timer: timer[language],
    today: today[language],
  };
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof collectStrings<'en'>> };
  }
}
