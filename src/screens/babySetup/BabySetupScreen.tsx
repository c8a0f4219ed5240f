import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { SkyBanner } from '../../components/illustrations/SkyBanner';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/screen/Screen';
import { StackHeader } from '../../components/screen/ScreenHeader';
import { Text } from '../../components/Text';
import { openTab, type ScreenProps } from '../../navigation/routes';
import { useSignOut } from '../account/useSignOut';
import { NewBabyForm } from './NewBabyForm';

export function BabySetupScreen({ navigation }: ScreenProps<'BabySetup'>) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen banner={<SkyBanner height={130} />}>
      <Column gap="xs">
        <Text role="heading" variant="title" align="center">
          {t('babySetup.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('babySetup.subtitle')}
        </Text>
      </Column>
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

export function AddBabyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('babySetup.addBaby')} />}>
      <NewBabyForm onCreated={() => openTab('Today')} />
    </Screen>
  );
}
