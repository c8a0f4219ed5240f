import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { SkyBanner } from '../../components/illustrations/SkyBanner';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { hasSubscription, type PremiumStatus } from '../../domain/premium/premiumStatus';
import { useAppNavigation } from '../../navigation/routes';
import type { Tone } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { BenefitList, BenefitSummary } from './Benefits';
import { Checkout } from './Checkout';
import { LegalLinks } from './LegalLinks';
import { SubscriptionDetails } from './SubscriptionDetails';
import { usePremiumStatus } from './usePremiumStatus';

const BANNER_HEIGHT = 136;

const TONE_BY_STATUS: Record<PremiumStatus['type'], Tone> = {
  trial: 'notice',
  renewing: 'success',
  cancelled: 'success',
  shared: 'success',
  gracePeriod: 'notice',
  onHold: 'error',
  paused: 'neutral',
  unverified: 'notice',
  trialEnded: 'neutral',
  expired: 'neutral',
  free: 'neutral',
};

function PremiumBanner() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  return (
    <SkyBanner height={BANNER_HEIGHT}>
      <View style={[styles.closeButton, { backgroundColor: colors.skyDeep }]}>
        <IconButton
          icon="close"
          label={t('common.close')}
          color="onSky"
          hasBackground={false}
          onPress={navigation.goBack}
        />
      </View>
    </SkyBanner>
  );
}

export function PremiumScreen() {
  const { t } = useTranslation();
  const { status, label, explanation } = usePremiumStatus();
  const canSubscribe = status.type !== 'unverified' && !hasSubscription(status);
  return (
    <Screen banner={<PremiumBanner />}>
      <Column gap="sm" align="center" style={styles.heading}>
        <Text role="heading" variant="title" align="center">
          {t('premium.title')}
        </Text>
        <Badge label={label} tone={TONE_BY_STATUS[status.type]} />
        <Text color="textSecondary" align="center">
          {explanation}
        </Text>
      </Column>
      {canSubscribe ? (
        <>
          <BenefitSummary />
          <Checkout />
        </>
      ) : (
        <>
          {hasSubscription(status) && <SubscriptionDetails />}
          <BenefitList />
          <LegalLinks />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: spacing.sm, right: spacing.lg, borderRadius: radii.pill },
  heading: { paddingTop: spacing.xs },
});
