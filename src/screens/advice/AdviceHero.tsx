import { useState } from 'react';

import { getAdviceContent } from './adviceContent';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import type { Advice } from '../../domain/schedule/advice';
import { HeroCard } from '../today/hero/HeroCard';
import { useTextContext } from '../today/textContext';

export function AdviceHero({ advice }: { advice: Advice }) {
  const context = useTextContext();
  const { t, formatDuration } = context;
  const [isDetailOpen, setIsDetailOpen] = useState(false);
  const { wakeWindowMin, wakeWindowMax } = advice.rule;
  return (
    <>
      <HeroCard {...getAdviceContent(advice, context)} onFooterPress={() => setIsDetailOpen(true)} />
      {isDetailOpen && (
        <Sheet title={t('advice.why.title')} onRequestClose={() => setIsDetailOpen(false)}>
          <Text>
            {t('advice.why.detail', {
              min: formatDuration(wakeWindowMin),
              max: formatDuration(wakeWindowMax),
            })}
          </Text>
        </Sheet>
      )}
    </>
  );
}
