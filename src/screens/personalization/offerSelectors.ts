import { getAge } from '../../domain/age/age';
import { getAgeRule } from '../../domain/age/ageRule';
import type { Baby, DaySettings } from '../../domain/baby/baby';
import { isPersonalizedClearlyCloser, type ModeErrors } from '../../domain/personalization/modeComparison';
import { selectIsNoticeDismissed } from '../../store/account/accountSlice';
import { selectIsOwner, selectToday } from '../../store/babies/babySelectors';
import { selectModeErrors } from '../../store/personalization/personalizationSlice';
import { selectIsNight, selectSuggestedDaySettings } from '../../store/schedule/scheduleSelectors';
import type { RootState } from '../../store/types';

export type OfferName = 'modeOffer' | 'timesOffer';

/** The id includes the age rule, so a dismissed offer is shown again at the next stage. */
export function selectOfferId(state: RootState, baby: Baby, offerName: OfferName): string {
  return `${offerName}:${baby.id}:${getAgeRule(getAge(baby, selectToday(state, baby)).weeks).minWeeks}`;
}

function selectCanOffer(state: RootState, baby: Baby, offerName: OfferName): boolean {
  return (
    selectIsOwner(state, baby) &&
    !selectIsNight(state, baby) &&
    !selectIsNoticeDismissed(state, selectOfferId(state, baby, offerName))
  );
}

export function selectTimesOffer(state: RootState, baby: Baby): DaySettings | null {
  return selectCanOffer(state, baby, 'timesOffer') ? selectSuggestedDaySettings(state, baby) : null;
}

export function selectModeOffer(state: RootState, baby: Baby): ModeErrors | null {
  if (baby.scheduleMode !== 'ageBased' || !selectCanOffer(state, baby, 'modeOffer')) return null;
  const errors = selectModeErrors(state, baby);
  return errors && isPersonalizedClearlyCloser(errors) ? errors : null;
}
