import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/screen/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { BabyTabHeader } from '../babySwitcher/BabyTabHeader';
import { DevelopmentSection } from './DevelopmentSection';
import { KnowledgeSection } from './KnowledgeSection';

const SECTIONS = ['development', 'knowledge'] as const;

export function LearnScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('development');
  return (
    <Screen header={<BabyTabHeader title={t('common.tabs.Learn')} />}>
      <SegmentedControl
        label={t('learn.section.label')}
        options={SECTIONS.map((value) => ({ value, label: t(`learn.section.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'development' ? <DevelopmentSection /> : <KnowledgeSection />}
    </Screen>
  );
}
