import { useState, type PropsWithChildren } from 'react';

import { ActiveBabyContext } from '../hooks/useBaby';
import { useAppSelector } from '../hooks/useStore';
import { selectActiveBaby } from '../store/babies/babySelectors';

export function ActiveBabyProvider({ children }: PropsWithChildren) {
  const activeBaby = useAppSelector(selectActiveBaby);
  // After the last baby is removed, its screens and sheets still render while they animate out.
  const [lastBaby, setLastBaby] = useState(activeBaby);
  if (activeBaby && activeBaby !== lastBaby) setLastBaby(activeBaby);
  return <ActiveBabyContext value={activeBaby ?? lastBaby}>{children}</ActiveBabyContext>;
}
