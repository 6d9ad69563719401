import type { ReactNode } from 'react';

/** "Trainer lost", or why the trainer is not following. Nothing while all is well. */
export function TrainerProblemBanner(): ReactNode {
  return null;
}
