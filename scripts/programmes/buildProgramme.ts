import { listWeeks } from './calendar';
import { buildCardioItems, buildIntervalItems, buildRecoveryItems } from './conditioningDays';
import { ADVANCED_PLAN } from './levels/advanced';
import { BEGINNER_PLAN } from './levels/beginner';
import { INTERMEDIATE_PLAN } from './levels/intermediate';
import { buildStrengthItems } from './strengthDays';
import type { DayTemplate, LevelPlan, Week } from './types';
import type { Level, ProgrammeDay } from '../../src/domain/programme';

const PLANS: Record<Level, LevelPlan> = {
  beginner: BEGINNER_PLAN,
  intermediate: INTERMEDIATE_PLAN,
  advanced: ADVANCED_PLAN,
};

function buildDayContent(
  template: DayTemplate,
  plan: LevelPlan,
  week: Week,
): Pick<ProgrammeDay, 'kind' | 'name' | 'items'> {
  switch (template.type) {
    case 'strength':
      return {
        kind: 'strength',
        name: template.name,
        items: buildStrengthItems(template, plan, week),
      };
    case 'cardio':
      return {
        kind: 'conditioning',
        name: { en: 'Cardio', de: 'Ausdauer' },
        items: buildCardioItems(template, week),
      };
    case 'intervals':
      return {
        kind: 'conditioning',
        name: { en: 'Intervals', de: 'Intervalle' },
        items: buildIntervalItems(template, week),
      };
    case 'recovery':
      return {
        kind: 'recovery',
        name: { en: 'Recovery', de: 'Erholung' },
        items: buildRecoveryItems(week),
      };
  }
}

export function buildProgramme(level: Level): ProgrammeDay[] {
  const plan = PLANS[level];
  const schedule = listWeeks().flatMap((week, weekIndex, weeks) => {
    // 52 weeks are 364 days, so the last week has an eighth day.
    const isLastWeek = weekIndex === weeks.length - 1;
    const templates: readonly DayTemplate[] = isLastWeek
      ? [...plan.days, { type: 'recovery' }]
      : plan.days;
    return templates.map((template) => ({ template, week }));
  });

  return schedule.map(({ template, week }, index) => {
    const { kind, name, items } = buildDayContent(template, plan, week);
    return {
      level,
      dayIndex: index + 1,
      kind,
      name,
      phase: week.phase.name,
      isDeload: week.isDeload,
      items,
    };
  });
}
