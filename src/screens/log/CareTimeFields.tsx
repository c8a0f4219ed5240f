import { useTranslation } from 'react-i18next';

import { InstantField } from './InstantField';
import { RecentTimeChips } from './RecentTimeChips';
import { Column } from '../../components/Layout';

interface CareTimeFieldsProps {
  value: number;
  error: string | undefined;
  onChange: (time: number) => void;
}

/** The time of a feeding or diaper, with shortcuts to recent times. */
export function CareTimeFields({ value, error, onChange }: CareTimeFieldsProps) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <InstantField
        label={t('log.time')}
        icon="clock-outline"
        value={value}
        error={error}
        onChange={onChange}
      />
      <RecentTimeChips value={value} onChange={onChange} />
    </Column>
  );
}
