import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { SkyBanner } from '../../components/illustrations/SkyBanner';
import { IntroText } from '../../components/IntroText';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/screen/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useSignOut } from '../account/useSignOut';
import { NewBabyForm } from './NewBabyForm';

export function BabySetupScreen({ navigation }: ScreenProps<'BabySetup'>) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen banner={<SkyBanner height={130} />}>
      <IntroText title={t('babySetup.title')} titleVariant="title" message={t('babySetup.subtitle')} />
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
