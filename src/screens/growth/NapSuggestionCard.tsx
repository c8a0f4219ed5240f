import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/NoticeCard';
import type { NapCountSuggestion } from '../../domain/growth/napCount';
import { useBaby } from '../../hooks/useBaby';

interface NapSuggestionCardProps extends Pick<ComponentProps<typeof NoticeCard>, 'actions' | 'children'> {
  suggestion: NapCountSuggestion;
}

export function NapSuggestionCard({
  suggestion: { option, direction, dayCount },
  ...props
}: NapSuggestionCardProps) {
  const { t } = useTranslation();
  const { name } = useBaby();
  return (
    <NoticeCard
      icon="lightbulb-on-outline"
      title={t('growth.suggestion.title', { naps: t('growth.naps', { count: option.rule.naps }) })}
      message={t(`growth.suggestion.${direction}`, { name, dayCount })}
      {...props}
    />
  );
}
