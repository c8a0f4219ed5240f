import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { SkyBanner } from '../../components/illustrations/SkyBanner';
import { IntroText } from '../../components/IntroText';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/screen/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { useSignOut } from '../account/useSignOut';
import { NewBabyForm } from './NewBabyForm';

export function BabySetupScreen({ navigation }: ScreenProps<'BabySetup'>) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen banner={<SkyBanner height={130} />}>
      <View style={styles.intro}>
        <IntroText title={t('babySetup.title')} titleVariant="title" message={t('babySetup.subtitle')} />
      </View>
      <NewBabyForm />
      <Button
        label={t('babySetup.joinWithCode')}
        variant="secondary"
        icon="account-heart-outline"
        onPress={() => navigation.navigate('JoinWithCode')}
      />
      <Row canWrap justify="space-evenly">
        <Button label={t('common.signOut')} variant="text" onPress={signOut} />
        <Button
          label={t('common.deleteAccount')}
          variant="text"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { marginBottom: spacing.sm },
});
