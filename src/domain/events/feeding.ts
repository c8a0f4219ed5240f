import type { FeedingContent, FeedingKind } from './event';

const NEXT_KINDS: Record<FeedingKind, FeedingKind> = {
  breastLeft: 'breastRight',
  breastRight: 'breastLeft',
  bottle: 'bottle',
  solids: 'solids',
};

export function isBreastKind(kind: FeedingKind): kind is 'breastLeft' | 'breastRight' {
  return kind === 'breastLeft' || kind === 'breastRight';
}

export function getLastBottleAmount(feedings: readonly FeedingContent[]): number | null {
  return feedings.findLast(({ kind }) => kind === 'bottle')?.amountMl ?? null;
}

/**
 * Returns the likeliest feeding after `feedings`, which must be sorted by time. It carries the last bottle's
 * amount whatever its kind, so that the amount is ready if the user changes the kind to a bottle.
 */
export function suggestFeeding(feedings: readonly FeedingContent[], time: number): FeedingContent {
  return {
    type: 'feeding',
    time,
    kind: NEXT_KINDS[feedings.at(-1)?.kind ?? 'bottle'],
    durationMin: null,
    amountMl: getLastBottleAmount(feedings),
    note: null,
  };
}

/** Keeps `amountMl` only for a bottle, and `durationMin` only for a breast. */
export function clearUnusedQuantities(feeding: FeedingContent): FeedingContent {
  return {
    ...feeding,
    amountMl: feeding.kind === 'bottle' ? feeding.amountMl : null,
    durationMin: isBreastKind(feeding.kind) ? feeding.durationMin : null,
  };
}
