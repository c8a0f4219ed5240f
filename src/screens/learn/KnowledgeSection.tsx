import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { DismissButton } from '../../components/DismissButton';
import { IconTile } from '../../components/IconTile';
import { TextField } from '../../components/inputs/TextField';
import { Column, Row } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { ARTICLES } from '../../data/articles/catalog';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useAppNavigation } from '../../navigation/routes';
import { ArticleRow } from './ArticleRow';
import { SearchResults } from './SearchResults';

const MAX_QUERY_LENGTH = 80;
const CATEGORIES = ['safety', 'guide'] as const;
const TOOLS = [
  { name: 'windDown', route: 'WindDown', icon: 'format-list-checks', tone: 'nap' },
  { name: 'calculator', route: 'WakeWindowCalculator', icon: 'timer-outline', tone: 'diaper' },
] as const;

function ToolCards() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  return (
    <Row canWrap gap="md" align="stretch">
      {TOOLS.map(({ name, route, icon, tone }) => (
        <Card
          key={name}
          tone={tone}
          onPress={() => navigation.navigate(route)}
          style={isCompact ? styles.fullWidthTool : styles.tool}
        >
          <IconTile icon={icon} tone={tone} />
          <Column style={styles.toolText}>
            <Text variant="bodyStrong">{t(`learn.${name}.title`)}</Text>
            <Text variant="caption" color="textSecondary">
              {t(`learn.${name}.summary`)}
            </Text>
          </Column>
        </Card>
      ))}
    </Row>
  );
}

function ArticleLibrary() {
  const { t } = useTranslation();
  return (
    <>
      <ToolCards />
      {CATEGORIES.map((category) => (
        <Fragment key={category}>
          <SectionHeader title={t(`learn.category.${category}`)} />
          <ListGroup>
            {ARTICLES.filter((article) => article.category === category).map(({ id }) => (
              <ArticleRow key={id} articleId={id} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </>
  );
}

export function KnowledgeSection() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = text.trim();
  const clearText = () => setText('');
  return (
    <>
      <TextField
        isLabelHidden
        icon="magnify"
        label={t('learn.search.label')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="search"
        trailing={text !== '' && <DismissButton label={t('learn.search.clear')} onPress={clearText} />}
      />
      {query === '' ? <ArticleLibrary /> : <SearchResults query={query} onClear={clearText} />}
    </>
  );
}

const styles = StyleSheet.create({
  tool: { flex: 1 },
  fullWidthTool: { width: '100%', flexDirection: 'row', alignItems: 'center' },
  toolText: { flexShrink: 1 },
});
