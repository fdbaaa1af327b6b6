import type { ComposerStep } from '../types';

export const COMPOSER_STEPS: ComposerStep[] = [
  'photo',
  'message',
  'recipient',
  'preview',
  'confirm',
];

export function getAdjacentStep(step: ComposerStep, offset: 1 | -1): ComposerStep {
  return COMPOSER_STEPS[COMPOSER_STEPS.indexOf(step) + offset] ?? step;
}
