export type Tone = 'neutral' | 'good' | 'warn' | 'bad' | 'info';

export function toneColour(tone: Tone): string {
  return `var(--${tone === 'neutral' ? 'ink-soft' : tone})`;
}
