import { useTranslation } from 'react-i18next';

import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme/colors';

export interface FigureProps {
  label: string;
  /** Null when the log does not give this figure. */
  value: string | null;
  detail?: string;
  tone?: Tone;
}

export function Figure({ label, value, detail, tone }: FigureProps) {
  const { t } = useTranslation();
  const caption = value === null ? t('insights.figure.notLogged') : detail;
  return (
    <Column accessible>
      <Text variant="overline" color={tone ?? 'textSecondary'}>
        {label}
      </Text>
      <Text variant="heading">{value ?? '–'}</Text>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </Column>
  );
}
