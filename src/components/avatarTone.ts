import type { Tone } from '../theme/colors';

const AVATAR_TONES = ['nap', 'diaper', 'notice', 'feeding', 'night', 'success'] as const;

/** Returns the tone of the avatar at `index` in a list, so that equal initials differ in colour. */
export function getAvatarTone(index: number): Tone {
  return AVATAR_TONES[index] ?? 'neutral';
}
