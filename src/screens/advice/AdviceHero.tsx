import { useState } from 'react';

import type { Advice } from '../../domain/schedule/advice';
import { HeroCard } from '../today/hero/HeroCard';
import { useTextContext } from '../today/textContext';
import { getAdviceContent } from './adviceContent';
import { AdviceSheet } from './AdviceSheet';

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
