import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListSkeleton } from '../../components/ListSkeleton';
import { NoticeCard } from '../../components/NoticeCard';
import { Text } from '../../components/Text';
import { ARTICLES } from '../../data/articles/catalog';
import { buildSearchIndex, searchIndex } from '../../domain/articles/search';
import { ArticleRow } from './ArticleRow';
import { useArticleBodies } from './useArticleBodies';

const HEADING_FIELDS = ['title', 'summary', 'tags'] as const;

export function SearchResults({ query, onClear }: { query: string; onClear: () => void }) {
  const { t } = useTranslation();
  const { bodies, hasFailed, retryRead } = useArticleBodies(ARTICLES);
  const index = useMemo(
    () =>
      buildSearchIndex(
        ARTICLES.map(({ id }, articleIndex) => ({
          item: id,
          heading: HEADING_FIELDS.map((field) => t(`learn.articles.${id}.${field}`)).join(' '),
          body: bodies?.[articleIndex] ?? '',
        })),
      ),
    [t, bodies],
  );
  const articleIds = searchIndex(index, query);

  if (!bodies && !hasFailed && articleIds.length === 0) return <ListSkeleton rowCount={3} />;
  return (
    <>
      {hasFailed && (
        <NoticeCard
          icon="alert-outline"
          title={t('learn.search.titlesOnly')}
          actions={[{ label: t('common.retry'), onPress: retryRead }]}
        />
      )}
      {articleIds.length === 0 ? (
        <EmptyState
          icon="magnify"
          title={t('learn.search.noResults.title')}
          message={t('learn.search.noResults.message')}
          action={{ label: t('learn.search.showAll'), onPress: onClear }}
        />
      ) : (
        <>
          <Text aria-live="polite" variant="overline" color="textSecondary">
            {t('learn.search.resultCount', { count: articleIds.length })}
          </Text>
          <ListGroup>
            {articleIds.map((id) => (
              <ArticleRow key={id} articleId={id} />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
