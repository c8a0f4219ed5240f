import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { MoonCard } from '../../components/MoonCard';
import { SkyBadge } from '../../components/SkyBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Article } from '../../data/articles/catalog';
import type { Age } from '../../domain/age/age';
import { getReadingMinutes } from '../../domain/articles/readingTime';
import { useBaby } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/routes';
import { getCurrentHeadline } from './articleText';
import { useArticleBody } from './useArticleBodies';
import { useIsArticleLocked } from './useIsArticleLocked';

export function FeaturedArticle({ article, age }: { article: Article; age: Age }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { name } = useBaby();
  const navigation = useAppNavigation();
  const { body } = useArticleBody(article);
  const isLocked = useIsArticleLocked(article.id);
  const readLabel = body ? t('learn.readingTime', { minutes: getReadingMinutes(body) }) : t('learn.read');
  return (
    <Touchable onPress={() => navigation.navigate('Article', { articleId: article.id })}>
      <MoonCard>
        <Row>
          <SkyBadge tone="notice" label={`${name} · ${formatAge(age)}`} />
        </Row>
        <Text variant="heading" color="onSky">
          {getCurrentHeadline(t, article)}
        </Text>
        <Text color="onSkySecondary">{t(`learn.articles.${article.id}.summary`)}</Text>
        <Row gap="xs">
          <Text variant="bodyStrong" color="accent">
            {isLocked ? t('learn.premium') : readLabel}
          </Text>
          <Icon name={isLocked ? 'lock-outline' : 'arrow-right'} size={18} color="accent" />
        </Row>
      </MoonCard>
    </Touchable>
  );
}
