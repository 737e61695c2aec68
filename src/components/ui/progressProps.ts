import type { AccessibilityProps } from 'react-native';

export function getPercentage(progress: number): number {
  return Math.round(Math.min(1, Math.max(0, progress)) * 100);
}

/** Makes a view a progress indicator for screen readers. `progress` is from 0 to 1. */
export function createProgressProps(progress: number, label: string): AccessibilityProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': getPercentage(progress),
  };
}
