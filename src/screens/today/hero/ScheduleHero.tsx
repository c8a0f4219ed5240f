import { useState } from 'react';

import type { DayPlan } from '../../../domain/schedule/plan';
import { useBabySelector } from '../../../hooks/useBaby';
import { selectIsEveningNapRunning } from '../../../store/schedule/promptSelectors';
import { selectSchedule } from '../../../store/schedule/scheduleSelectors';
import { AdviceHero } from '../../advice/AdviceHero';
import { useTextContext } from '../textContext';
import { HeroCard } from './HeroCard';
import { getPlanContent } from './planContent';
import { ReasonSheet } from './ReasonSheet';

function PlanHero({ plan }: { plan: DayPlan }) {
  const context = useTextContext();
  const [isReasonOpen, setIsReasonOpen] = useState(false);
  const isEveningNap = useBabySelector(selectIsEveningNapRunning);
  const content = getPlanContent(plan, context);
  return (
    <>
      <HeroCard
        {...content}
        footer={isEveningNap ? context.t('today.hero.eveningNap') : content.footer}
        onFooterPress={() => setIsReasonOpen(true)}
      />
      {isReasonOpen && <ReasonSheet plan={plan} onClose={() => setIsReasonOpen(false)} />}
    </>
  );
}

export function ScheduleHero() {
  const schedule = useBabySelector(selectSchedule);
  return schedule.type === 'plan' ? <PlanHero plan={schedule} /> : <AdviceHero advice={schedule} />;
}
