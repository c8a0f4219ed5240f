import { useState } from 'react';

import { getAdviceContent } from './adviceContent';
import { AdviceSheet } from './AdviceSheet';
import type { Advice } from '../../domain/schedule/advice';
import { HeroCard } from '../today/hero/HeroCard';
import { useTextContext } from '../today/textContext';

export function AdviceHero({ advice }: { advice: Advice }) {
  const context = useTextContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <HeroCard {...getAdviceContent(advice, context)} onFooterPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <AdviceSheet advice={advice} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
