import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/NoticeCard';
import type { Article } from '../../data/articles/catalog';
import { useAppDispatch } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { selectIsNight } from '../../store/schedule/scheduleSelectors';
import { defineNotice, type Notice } from '../today/notices/notice';
import { ARTICLE_APPEARANCE } from './articleAppearance';
import { getCurrentHeadline } from './articleText';
import { dismissArticleNotice, selectUnreadArticle } from './unreadArticle';

function ArticleCard({ subject: article }: { subject: Article }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  return (
    <NoticeCard
      icon={ARTICLE_APPEARANCE[article.id].icon}
      title={getCurrentHeadline(t, article)}
      message={t(`learn.articles.${article.id}.summary`)}
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
      onDismiss={() => dispatch(dismissArticleNotice(article))}
    />
  );
}

/** Hidden at night, when it would push the last feeding and diaper out of view. */
export const articleNotices: Notice[] = [
  defineNotice(
    (state, baby) => (selectIsNight(state, baby) ? null : selectUnreadArticle(state, baby)),
    ArticleCard,
  ),
];
