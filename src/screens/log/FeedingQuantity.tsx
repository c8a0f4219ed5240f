import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedingContent } from '../../domain/events/event';
import { MAX_AMOUNT_ML, MAX_FEEDING_MINUTES } from '../../domain/events/eventSchema';
import { getLastBottleAmount, isBreastKind } from '../../domain/events/feeding';
import { parseQuantity, type QuantityScale } from '../../domain/events/quantity';
import { convertFromMl, convertToMl, type VolumeUnit } from '../../domain/events/volume';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectVolumeUnit } from '../../store/preferences/preferenceSelectors';
import { QuantityStepper } from './QuantityStepper';
import type { EventDraft } from './useEventDraft';

const DURATION_SCALE: QuantityScale = { step: 1, initial: 10, max: MAX_FEEDING_MINUTES };
const AMOUNT_SCALES: Record<VolumeUnit, QuantityScale> = {
  ml: { step: 10, initial: 60, max: MAX_AMOUNT_ML },
  oz: { step: 0.5, initial: 2, max: convertFromMl(MAX_AMOUNT_ML, 'oz') },
};

interface FeedingQuantityProps {
  form: EventDraft<FeedingContent>;
  /** The feedings that the hints compare with, oldest first. */
  earlierFeedings: readonly FeedingContent[];
}

/** A bottle's amount or a breastfeed's duration. The draft changes only with the text, so ounces cannot drift. */
export function FeedingQuantity({ form, earlierFeedings }: FeedingQuantityProps) {
  const { t } = useTranslation();
  const { formatNumber, formatVolume } = useFormatters();
  const unit = useAppSelector(selectVolumeUnit);
  const { kind, amountMl, durationMin } = form.draft;
  const [amountText, setAmountText] = useState(
    amountMl === null ? '' : formatNumber(convertFromMl(amountMl, unit), 2),
  );
  const [durationText, setDurationText] = useState(String(durationMin ?? ''));

  function changeAmount(text: string) {
    const amount = parseQuantity(text);
    setAmountText(text);
    form.updateDraft({ amountMl: amount === null ? null : convertToMl(amount, unit) });
  }

  function changeDuration(text: string) {
    const minutes = parseQuantity(text);
    setDurationText(text);
    form.updateDraft({ durationMin: minutes === null ? null : Math.round(minutes) });
  }

  function getAmountHint(): string {
    if (amountMl === null || Number.isNaN(amountMl)) return t('log.feeding.amountHint');
    if (convertFromMl(amountMl, unit) !== parseQuantity(amountText))
      return t('log.feeding.rounded', { amount: formatVolume(amountMl) });
    return t(
      amountMl === getLastBottleAmount(earlierFeedings) ? 'log.feeding.sameAmount' : 'log.feeding.amountHint',
    );
  }

  if (kind === 'solids') return null;
  if (kind === 'bottle') {
    return (
      <QuantityStepper
        label={t('log.feeding.amount', { unit })}
        unit={unit}
        scale={AMOUNT_SCALES[unit]}
        text={amountText}
        hint={getAmountHint()}
        error={form.getFieldError('amountMl')}
        onChangeText={changeAmount}
      />
    );
  }
  const lastSide = earlierFeedings.map((feeding) => feeding.kind).findLast(isBreastKind);
  return (
    <QuantityStepper
      label={t('log.feeding.duration')}
      unit={t('log.feeding.minuteUnit')}
      scale={DURATION_SCALE}
      text={durationText}
      hint={t(`log.feeding.durationHint.${lastSide ?? 'first'}`)}
      error={form.getFieldError('durationMin')}
      onChangeText={changeDuration}
    />
  );
}
