import type { Core } from './core';

export type CoachParts = object;

export async function wireCoach(_app: Core): Promise<CoachParts> {
  return {};
}
