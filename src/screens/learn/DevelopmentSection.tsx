import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { groupArticlesByAge, type DevelopmentArticle } from '../../domain/articles/articles';
import { ArticleRow } from './ArticleRow';
import { describeTiming } from './articleText';
import { FeaturedArticle } from './FeaturedArticle';
import { useBabyAge } from './useBabyAge';

const COLLAPSED_ROW_COUNT = 4;

interface ArticleGroupProps {
  title: string;
  articles: DevelopmentArticle[];
  ageWeeks: number;
}

function ArticleGroup({ title, articles, ageWeeks }: ArticleGroupProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (articles.length === 0) return null;
  const visibleArticles = isExpanded ? articles : articles.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = articles.length - visibleArticles.length;
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {visibleArticles.map(({ id, ageRange }) => (
          <ArticleRow key={id} articleId={id} subtitle={describeTiming(t, ageRange, ageWeeks)} />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            label={t('learn.development.showMore', { hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </>
  );
}

export function DevelopmentSection() {
  const { t } = useTranslation();
  const age = useBabyAge();
  const { current, upcoming, earlier } = groupArticlesByAge(age.weeks);
  const [featured, ...otherCurrent] = current;
  return (
    <>
      {featured && <FeaturedArticle article={featured} age={age} />}
      <ArticleGroup title={t('learn.development.current')} articles={otherCurrent} ageWeeks={age.weeks} />
      <ArticleGroup title={t('learn.development.upcoming')} articles={upcoming} ageWeeks={age.weeks} />
      <ArticleGroup title={t('learn.development.earlier')} articles={earlier} ageWeeks={age.weeks} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('learn.development.footnote')}
      </Text>
    </>
  );
}
