import { ARTICLES, type AgeRange, type Article } from '../../data/articles/catalog';

export type DevelopmentArticle = Article & { ageRange: AgeRange };

interface ArticlesByAge {
  /** The most relevant first: a regression, then the stage that began last. */
  current: DevelopmentArticle[];
  /** The nearest first. */
  upcoming: DevelopmentArticle[];
  /** The most recent first. */
  earlier: DevelopmentArticle[];
}

const DEVELOPMENT_ARTICLES = ARTICLES.filter(
  (article): article is DevelopmentArticle => article.ageRange !== null,
);

export function findArticle(articleId: string): Article | undefined {
  return ARTICLES.find(({ id }) => id === articleId);
}

export function isRegression(article: Article): boolean {
  return article.category === 'regression';
}

export function groupArticlesByAge(ageWeeks: number): ArticlesByAge {
  const started = DEVELOPMENT_ARTICLES.filter(({ ageRange }) => ageRange.fromWeeks <= ageWeeks).reverse();
  const current = started.filter(({ ageRange }) => ageWeeks <= ageRange.toWeeks);
  return {
    current: [...current.filter(isRegression), ...current.filter((article) => !isRegression(article))],
    upcoming: DEVELOPMENT_ARTICLES.filter(({ ageRange }) => ageWeeks < ageRange.fromWeeks),
    earlier: started.filter(({ ageRange }) => ageRange.toWeeks < ageWeeks),
  };
}
