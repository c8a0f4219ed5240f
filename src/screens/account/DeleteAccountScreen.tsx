import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/screen/Screen';
import { StackHeader } from '../../components/screen/ScreenHeader';
import { ScreenIntro } from '../../components/screen/ScreenIntro';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectOwnedBabies } from '../../store/babies/babySelectors';
import { BillingWarning } from '../premium/BillingWarning';
import { DeleteAccountForm } from './DeleteAccountForm';
import { OwnedBabyCard } from './OwnedBabyCard';

export function DeleteAccountScreen({ navigation, route }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const ownedBabies = useAppSelector(selectOwnedBabies);
  const isOnlyRoute = useNavigationState((state) => state.routes[0]?.key === route.key);

  // Removing the last baby removes the routes below this one, and the back button needs a target.
  useEffect(() => {
    if (isOnlyRoute) navigation.reset({ index: 1, routes: [{ name: 'BabySetup' }, route] });
  }, [isOnlyRoute, navigation, route]);

  return (
    <Screen header={<StackHeader title={t('common.deleteAccount')} />}>
      <ScreenIntro
        icon="account-remove-outline"
        tone="error"
        title={t('account.deletion.title')}
        message={t('account.deletion.message')}
      />
      <BillingWarning />
      {ownedBabies.length === 0 ? (
        <DeleteAccountForm />
      ) : (
        <>
          <SectionHeader title={t('account.ownedBabies.title')} subtitle={t('account.ownedBabies.message')} />
          {ownedBabies.map((baby) => (
            <OwnedBabyCard key={baby.id} baby={baby} />
          ))}
        </>
      )}
    </Screen>
  );
}
