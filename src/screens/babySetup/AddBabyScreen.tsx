import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/screen/Screen';
import { StackHeader } from '../../components/screen/ScreenHeader';
import { ScreenIntro } from '../../components/screen/ScreenIntro';
import { openTab } from '../../navigation/routes';
import { NewBabyForm } from './NewBabyForm';

const openToday = () => openTab('Today');

export function AddBabyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('babySetup.addBaby')} />}>
      <ScreenIntro
        icon="baby-face-outline"
        title={t('babySetup.title')}
        message={t('babySetup.addBabyMessage')}
      />
      <NewBabyForm onCreated={openToday} />
    </Screen>
  );
}
