import type { Baby } from '../baby/baby';

export type PremiumFeature =
  'fullSchedule' | 'upcoming' | 'monthlyInsights' | 'fullHistory' | 'allArticles' | 'invites';

export function hasFeature(_feature: PremiumFeature, baby: Baby, now: number): boolean {
  return now < (baby.premiumExpiresAt ?? 0);
}
