import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { StackHeader } from '../../components/screen/ScreenHeader';
import { useBaby } from '../../hooks/useBaby';
import type { ScreenProps } from '../../navigation/routes';
import { AccountSection } from '../account/AccountSection';
import { useBabyTone } from '../babySwitcher/useBabyTone';
import { NotificationSettings } from '../notifications/NotificationSettings';
import { DisplaySection } from './DisplaySection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const baby = useBaby();
  const tone = useBabyTone(baby);
  return (
    <Screen header={<StackHeader title={t('more.Settings.title')} />}>
      <ListGroup>
        <ListRow
          leading={<Avatar name={baby.name} tone={tone} />}
          title={baby.name}
          subtitle={t('settings.baby.title')}
          onPress={() => navigation.navigate('BabySettings')}
        />
      </ListGroup>
      <NotificationSettings />
      <DisplaySection />
      <AccountSection />
    </Screen>
  );
}
