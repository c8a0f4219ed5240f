import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { MoonIllustration } from '../../components/illustrations/MoonIllustration';
import { InfoList } from '../../components/InfoList';
import { Column } from '../../components/Layout';
import { NoticeCard } from '../../components/NoticeCard';
import { Screen } from '../../components/screen/Screen';
import { StackHeader } from '../../components/screen/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { LegalLinks } from '../premium/LegalLinks';

const DATA_TOPICS = [
  { key: 'server', icon: 'cloud-outline', tone: 'night' },
  { key: 'phone', icon: 'cellphone', tone: 'diaper' },
  { key: 'access', icon: 'account-lock-outline', tone: 'nap' },
  { key: 'control', icon: 'tray-arrow-up', tone: 'feeding' },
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
      <InfoList
        items={DATA_TOPICS}
        getText={(key) => ({
          title: t(`settings.about.${key}.title`),
          subtitle: t(`settings.about.${key}.message`),
        })}
      />
      <LegalLinks />
    </Screen>
  );
}
