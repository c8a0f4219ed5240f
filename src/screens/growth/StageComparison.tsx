import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { Text } from '../../components/Text';
import type { StageChange } from '../../domain/growth/stage';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { spacing } from '../../theme/tokens';
import { formatStageFacts, STAGE_FACTS } from './stageFacts';

/** Naps, wake windows and sleep need, before and after a stage change. */
export function StageComparison({ change }: { change: StageChange }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const beforeFacts = formatStageFacts(change.before, t);
  const afterFacts = formatStageFacts(change.after, t);

  return (
    <ListGroup>
      {STAGE_FACTS.map(({ key, icon, tone }) => {
        const values = { fact: t(`growth.fact.${key}`), before: beforeFacts[key], after: afterFacts[key] };
        const isChanged = values.before !== values.after;
        return (
          <Row
            key={key}
            accessible
            role="group"
            aria-label={t(isChanged ? 'growth.comparison.changed' : 'growth.comparison.unchanged', values)}
            gap="md"
            style={styles.row}
          >
            {!isCompact && <IconTile icon={icon} tone={tone} size={32} />}
            <Column isFlexible>
              <Text variant="caption" color="textSecondary">
                {values.fact}
              </Text>
              <Row canWrap style={styles.values}>
                {isChanged && <Text color="textSecondary">{values.before}</Text>}
                <Row gap="sm">
                  {isChanged && <Icon name="arrow-right" size={16} color="textSecondary" />}
                  <Text variant="subheading" color={isChanged ? 'primary' : 'text'}>
                    {values.after}
                  </Text>
                </Row>
                {!isChanged && (
                  <Text variant="caption" color="textSecondary">
                    {t('growth.comparison.same')}
                  </Text>
                )}
              </Row>
            </Column>
          </Row>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  values: { columnGap: spacing.sm },
});
