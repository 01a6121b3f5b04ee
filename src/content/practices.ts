import type { Practice } from '../domain/practices';

export function listPractices(): readonly Practice[] {
  return require('../../assets/content/practices.json') as Practice[];
}

export function getPractice(id: string): Practice | undefined {
  return listPractices().find((practice) => practice.id === id);
}
