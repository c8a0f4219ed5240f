import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SkyBanner } from '../../components/illustrations/SkyBanner';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { CredentialsForm } from './CredentialsForm';

const FORM_HEIGHT = 500;
const MIN_BANNER_HEIGHT = 130;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <Screen banner={<SkyBanner height={Math.max(MIN_BANNER_HEIGHT, (height - FORM_HEIGHT) * 0.9)} />}>
      <Column style={styles.titles}>
        <Text role="heading" variant="title" align="center" style={styles.name}>
          {t('common.appName')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('welcome.tagline')}
        </Text>
      </Column>
      <CredentialsForm />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { marginBottom: spacing.sm },
  name: { fontSize: 36, lineHeight: 46 },
});
