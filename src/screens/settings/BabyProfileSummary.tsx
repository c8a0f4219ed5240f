import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NoticeCard } from '../../components/NoticeCard';
import { SectionHeader } from '../../components/SectionHeader';
import { useBaby } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { useBabyTone } from '../babySwitcher/useBabyTone';

const TIME_FIELDS = ['wakeTime', 'bedWindowStart', 'bedWindowEnd'] as const;

/** The read-only profile that members see. */
export function BabyProfileSummary() {
  const { t } = useTranslation();
  const { formatDate, formatClockTime } = useFormatters();
  const baby = useBaby();
  const tone = useBabyTone(baby);
  return (
    <>
      <NoticeCard icon="account-key-outline" tone="nap" title={t('settings.baby.readOnly')} />
      <ListGroup>
        <ListRow leading={<Avatar name={baby.name} tone={tone} />} title={baby.name} />
        <ListRow title={t('babySetup.birthDate')} value={formatDate(baby.birthDate, 'withYear')} />
        {baby.dueDate !== null && (
          <ListRow title={t('settings.baby.dueDate')} value={formatDate(baby.dueDate, 'withYear')} />
        )}
      </ListGroup>
      <SectionHeader title={t('settings.day.title')} subtitle={t('settings.day.subtitle')} />
      <ListGroup>
        {TIME_FIELDS.map((name) => (
          <ListRow key={name} title={t(`settings.day.${name}`)} value={formatClockTime(baby[name])} />
        ))}
      </ListGroup>
    </>
  );
}
