import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/screen/Screen';
import { StackHeader } from '../../components/screen/ScreenHeader';
import { SkeletonBlock, SkeletonGroup } from '../../components/SkeletonParts';
import { Text } from '../../components/Text';
import type { Article } from '../../data/articles/catalog';
import { findArticle } from '../../domain/articles/articles';
import { openTab, type ScreenProps } from '../../navigation/routes';
import { LockedCard } from '../premium/LockedCard';
import { ArticleHeader } from './article/ArticleHeader';
import { ArticleMarkdown } from './article/ArticleMarkdown';
import { SourceList } from './article/SourceList';
import { ArticleRow } from './ArticleRow';
import { useMarkArticleRead } from './unreadArticle';
import { useArticleBody } from './useArticleBodies';
import { useIsArticleLocked } from './useIsArticleLocked';

const SKELETON_LINE_WIDTHS = ['100%', '94%', '98%', '56%', '96%', '99%', '90%', '40%'] as const;

function BodySkeleton() {
  return (
    <SkeletonGroup>
      {SKELETON_LINE_WIDTHS.map((width) => (
        <SkeletonBlock key={width} width={width} height={14} />
      ))}
    </SkeletonGroup>
  );
}

function ArticleBody({ article, body }: { article: Article; body: string }) {
  const { t } = useTranslation();
  useMarkArticleRead(article);
  return (
    <>
      <ArticleMarkdown body={body} />
      <SourceList sourceIds={article.sourceIds} />
      <Text variant="caption" color="textSecondary">
        {t('learn.reader.disclaimer')}
      </Text>
      {article.id !== 'whenToGetHelp' && (
        <ListGroup>
          <ArticleRow articleId="whenToGetHelp" />
        </ListGroup>
      )}
    </>
  );
}

function LockedPreview({ body }: { body: string }) {
  const firstParagraph = body.slice(0, body.indexOf('\n'));
  return (
    <>
      <ArticleMarkdown body={firstParagraph} />
      <LockedCard feature="allArticles" />
    </>
  );
}

function Reader({ article }: { article: Article }) {
  const { t } = useTranslation();
  const Content = useIsArticleLocked(article.id) ? LockedPreview : ArticleBody;
  const { body, hasFailed, retryRead } = useArticleBody(article);

  if (hasFailed) {
    return (
      <EmptyState
        icon="alert-outline"
        title={t('learn.reader.failed.title')}
        message={t('learn.reader.failed.message')}
        action={{ label: t('common.retry'), onPress: retryRead }}
      />
    );
  }
  return (
    <>
      <ArticleHeader article={article} body={body} />
      {body === undefined ? <BodySkeleton /> : <Content article={article} body={body} />}
    </>
  );
}

export function ArticleScreen({ route }: ScreenProps<'Article'>) {
  const { t } = useTranslation();
  const article = findArticle(route.params.articleId);
  const title = article ? t(`learn.category.${article.category}`) : t('common.tabs.Learn');
  return (
    <Screen header={<StackHeader title={title} />}>
      {article ? (
        <Reader article={article} />
      ) : (
        <EmptyState
          icon="book-open-page-variant-outline"
          message={t('learn.reader.notFound')}
          action={{ label: t('learn.search.showAll'), onPress: () => openTab('Learn') }}
        />
      )}
    </Screen>
  );
}
