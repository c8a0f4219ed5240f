import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { ArticleId } from '../../data/articles/catalog';
import { useAppNavigation } from '../../navigation/routes';
import { ARTICLE_APPEARANCE } from './articleAppearance';
import { useIsArticleLocked } from './useIsArticleLocked';

interface ArticleRowProps {
  articleId: ArticleId;
  /** Replaces the article's summary. */
  subtitle?: string;
}

export function ArticleRow({ articleId, subtitle }: ArticleRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLocked = useIsArticleLocked(articleId);
  const lock = (
    <View role="img" aria-label={t('learn.premium')}>
      <Icon name="lock-outline" size={20} color="textSecondary" />
    </View>
  );
  return (
    <ListRow
      leading={<IconTile {...ARTICLE_APPEARANCE[articleId]} />}
      title={t(`learn.articles.${articleId}.title`)}
      subtitle={subtitle ?? t(`learn.articles.${articleId}.summary`)}
      trailing={isLocked ? lock : undefined}
      onPress={() => navigation.push('Article', { articleId })}
    />
  );
}
