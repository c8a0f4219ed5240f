import { useTranslation } from 'react-i18next';

import type { IconTileProps } from '../../components/IconTile';
import { InfoList } from '../../components/InfoList';
import { SectionHeader } from '../../components/SectionHeader';
import type { AdviceAudience } from './adviceTopic';

const TIP_APPEARANCE = {
  feed: { icon: 'baby-bottle-outline', tone: 'feeding' },
  routine: { icon: 'book-open-page-variant-outline', tone: 'feeding' },
  room: { icon: 'lightbulb-night-outline', tone: 'notice' },
  rhythm: { icon: 'waves', tone: 'diaper' },
  pause: { icon: 'timer-sand', tone: 'diaper' },
  safe: { icon: 'shield-check-outline', tone: 'success' },
} as const satisfies Record<string, IconTileProps>;

const TIPS_BY_AUDIENCE = {
  newborn: ['feed', 'room', 'rhythm', 'safe'],
  older: ['routine', 'room', 'pause', 'safe'],
} as const;

export function SettlingTips({ audience }: { audience: AdviceAudience }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('advice.settling.title')} />
      <InfoList
        items={TIPS_BY_AUDIENCE[audience].map((key) => ({ key, ...TIP_APPEARANCE[key] }))}
        getText={(key) => ({
          title: t(`advice.settling.${key}.title`),
          subtitle: t(`advice.settling.${key}.detail`),
        })}
      />
    </>
  );
}
