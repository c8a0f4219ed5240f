import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/NoticeCard';
import type { Article } from '../../data/articles/catalog';
import { getAge } from '../../domain/age/age';
import { groupArticlesByAge } from '../../domain/articles/articles';
import type { Baby } from '../../domain/baby/baby';
import { useBabySelector } from '../../hooks/useBaby';
import { useAppDispatch } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { dismissNotice, selectIsNoticeDismissed } from '../../store/account/accountSlice';
import { selectToday } from '../../store/babies/babySelectors';
import { selectHasFeature } from '../../store/premium/premiumSelectors';
import { selectIsNight } from '../../store/schedule/scheduleSelectors';
import type { RootState } from '../../store/types';
import { defineNotice, type Notice } from '../today/notices/notice';
import { ARTICLE_APPEARANCE } from './articleAppearance';
import { getCurrentHeadline } from './articleText';

const getNoticeId = (article: Article) => `article:${article.id}`;

/** Returns the most relevant current article until it is read. Today never links to a locked one. */
function selectUnreadArticle(state: RootState, baby: Baby): Article | null {
  const [article] = groupArticlesByAge(getAge(baby, selectToday(state, baby)).weeks).current;
  if (!article || selectIsNoticeDismissed(state, getNoticeId(article))) return null;
  return article.isPremium && !selectHasFeature(state, baby, 'allArticles') ? null : article;
}

/** Removes Today's notice about `article`. Reading an article ahead of its age keeps the later notice. */
export function useMarkArticleRead(article: Article): void {
  const dispatch = useAppDispatch();
  const isUnread = useBabySelector(selectUnreadArticle) === article;
  useEffect(() => {
    if (isUnread) dispatch(dismissNotice(getNoticeId(article)));
  }, [dispatch, article, isUnread]);
}

function ArticleCard({ subject: article }: { subject: Article }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <NoticeCard
      icon={ARTICLE_APPEARANCE[article.id].icon}
      title={getCurrentHeadline(t, article)}
      message={t(`learn.articles.${article.id}.summary`)}
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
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
