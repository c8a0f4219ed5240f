import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import type { IconTileProps } from '../../components/IconTile';
import { Column } from '../../components/Layout';
import { ListSkeleton } from '../../components/ListSkeleton';
import { NoticeCard } from '../../components/NoticeCard';
import { OfflineCard } from '../../components/OfflineCard';
import { Text } from '../../components/Text';
import { getSavingPercent, PLANS, type Plan } from '../../domain/premium/plans';
import type { IncompleteOutcome } from '../../services/billing/billingService';
import { LegalLinks } from './LegalLinks';
import { PlanOption } from './PlanOption';
import { useCheckout } from './useCheckout';
import { useOffers } from './useOffers';

const APPEARANCE_BY_OUTCOME: Record<IncompleteOutcome, IconTileProps> = {
  pending: { icon: 'clock-outline', tone: 'notice' },
  unconfirmed: { icon: 'cloud-sync-outline', tone: 'notice' },
  cancelled: { icon: 'close-circle-outline', tone: 'neutral' },
  nothingToRestore: { icon: 'magnify', tone: 'neutral' },
};

function OffersPlaceholder({ isOnline, hasFailed, reloadOffers }: ReturnType<typeof useOffers>) {
  const { t } = useTranslation();
  if (!isOnline) return <OfflineCard message={t('premium.offers.offline')} />;
  if (!hasFailed) return <ListSkeleton rowCount={PLANS.length} />;
  return (
    <NoticeCard
      icon="store-off-outline"
      title={t('premium.offers.unavailableTitle')}
      message={t('premium.offers.unavailableMessage')}
      actions={[{ label: t('common.retry'), onPress: reloadOffers }]}
    />
  );
}

/** The plans at the store's prices, with purchase and restore. */
export function Checkout() {
  const { t } = useTranslation();
  const offersState = useOffers();
  const { runningOperation, outcome, errorMessage, startPurchase, startRestore } = useCheckout();
  const [selectedPlan, setSelectedPlan] = useState<Plan | null>(null);
  const { offers } = offersState;
  const selectedOffer = offers?.find(({ plan }) => plan === selectedPlan) ?? offers?.[0];

  return (
    <>
      {offers ? (
        <Column role="radiogroup" aria-label={t('premium.plan.label')} gap="sm">
          {offers.map((offer) => (
            <PlanOption
              key={offer.plan}
              offer={offer}
              savingPercent={getSavingPercent(offer, offers)}
              isSelected={offer === selectedOffer}
              onPress={() => runningOperation === null && setSelectedPlan(offer.plan)}
            />
          ))}
        </Column>
      ) : (
        <OffersPlaceholder {...offersState} />
      )}
      {outcome && (
        <NoticeCard
          {...APPEARANCE_BY_OUTCOME[outcome]}
          title={t(`premium.outcome.${outcome}.title`)}
          message={t(`premium.outcome.${outcome}.message`)}
        />
      )}
      <ErrorMessage message={errorMessage} />
      {selectedOffer && (
        <Button
          label={t(`premium.subscribe.${selectedOffer.plan}`, { price: selectedOffer.displayPrice })}
          isLoading={runningOperation === 'purchase'}
          isDisabled={runningOperation !== null || outcome === 'unconfirmed'}
          onPress={() => startPurchase(selectedOffer.plan)}
        />
      )}
      <Column>
        {selectedOffer && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('premium.renewalTerms')}
          </Text>
        )}
        <LegalLinks>
          <Button
            variant="text"
            label={t('premium.restore')}
            isLoading={runningOperation === 'restore'}
            isDisabled={runningOperation !== null}
            onPress={startRestore}
          />
        </LegalLinks>
      </Column>
    </>
  );
}
