import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SkyBanner } from '../../components/illustrations/SkyBanner';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { hasSubscription, type PremiumStatus } from '../../domain/premium/premiumStatus';
import { useAppNavigation } from '../../navigation/routes';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { Checkout } from './Checkout';
import { LegalLinks } from './LegalLinks';
import { SubscriptionDetails } from './SubscriptionDetails';
import { usePremiumStatus } from './usePremiumStatus';

const BANNER_HEIGHT = 136;
const BENEFITS = ['schedule', 'upcoming', 'insights', 'sharing'] as const;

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
  const { top } = useSafeAreaInsets();
  return (
    <SkyBanner height={BANNER_HEIGHT}>
      <View style={[styles.closeButton, { top: top + spacing.xs }]}>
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

function PremiumActions({ status }: { status: PremiumStatus }) {
  if (status.type === 'unverified') return <LegalLinks />;
  return hasSubscription(status) ? <SubscriptionDetails /> : <Checkout />;
}

export function PremiumScreen() {
  const { t } = useTranslation();
  const { status, label, explanation } = usePremiumStatus();
  return (
    <Screen banner={<PremiumBanner />}>
      <Column gap="sm" align="center">
        <Text role="heading" variant="title" align="center">
          {t('premium.title')}
        </Text>
        <Badge label={label} tone={TONE_BY_STATUS[status.type]} />
        <Text color="textSecondary" align="center">
          {explanation}
        </Text>
      </Column>
      <Column gap="xs" style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <Row key={benefit} gap="sm" align="flex-start">
            <Icon name="check" color="primary" />
            <Text>{t(`premium.benefit.${benefit}`)}</Text>
          </Row>
        ))}
      </Column>
      <PremiumActions status={status} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', right: spacing.sm },
  benefits: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
