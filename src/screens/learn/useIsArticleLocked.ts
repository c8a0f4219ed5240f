import type { ArticleId } from '../../data/articles/catalog';
import { findArticle } from '../../domain/articles/articles';
import { useHasFeature } from '../../hooks/useHasFeature';

export function useIsArticleLocked(articleId: ArticleId): boolean {
  const hasAllArticles = useHasFeature('allArticles');
  return !hasAllArticles && findArticle(articleId)?.isPremium === true;
}
