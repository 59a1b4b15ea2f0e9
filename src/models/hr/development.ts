import type { FieldErrors } from '../base/refusal';

export function developmentErrors({ date }: { date: string }, today: string): FieldErrors | undefined {
  return date > today ? { date: 'Log an activity once it has taken place. This date is in the future.' } : undefined;
}
