import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { MoonIllustration } from '../../components/illustrations/MoonIllustration';
import { Column } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NoticeCard } from '../../components/NoticeCard';
import { Screen } from '../../components/screen/Screen';
import { StackHeader } from '../../components/screen/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { LegalLinks } from '../premium/LegalLinks';

const DATA_TOPICS = [
  { name: 'server', icon: 'cloud-outline', tone: 'night' },
  { name: 'phone', icon: 'cellphone', tone: 'diaper' },
  { name: 'access', icon: 'account-lock-outline', tone: 'nap' },
  { name: 'control', icon: 'tray-arrow-up', tone: 'feeding' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('settings.about.title')} />}>
      <Column align="center">
        <MoonIllustration icon="heart-outline" />
      </Column>
      <Column align="center">
        <Text role="heading" variant="title">
          {t('common.appName')}
        </Text>
        <Text color="textSecondary">
          {t('settings.about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </Column>
      <NoticeCard
        icon="stethoscope"
        title={t('settings.about.medical.title')}
        message={t('settings.about.medical.message')}
      />
      <SectionHeader title={t('settings.about.data')} />
      <ListGroup>
        {DATA_TOPICS.map(({ name, ...appearance }) => (
          <ListRow
            key={name}
            leading={<IconTile {...appearance} />}
            title={t(`settings.about.${name}.title`)}
            subtitle={t(`settings.about.${name}.message`)}
          />
        ))}
      </ListGroup>
      <LegalLinks />
    </Screen>
  );
}
