import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { PreferenceRow } from './PreferenceRow';

export function DisplaySection() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('settings.display.title')} />
      <ListGroup>
        <PreferenceRow name="language" icon="translate" tone="nap" />
        <PreferenceRow name="theme" icon="theme-light-dark" tone="night" />
        <PreferenceRow name="volumeUnit" icon="baby-bottle-outline" tone="feeding" />
        <PreferenceRow name="clockFormat" icon="clock-outline" tone="diaper" />
      </ListGroup>
    </>
  );
}
