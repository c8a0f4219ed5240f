import { useEffect } from 'react';

import type { Article } from '../../data/articles/catalog';
import { getAge } from '../../domain/age/age';
import { groupArticlesByAge } from '../../domain/articles/articles';
import type { Baby } from '../../domain/baby/baby';
import { useBabySelector } from '../../hooks/useBaby';
import { useAppDispatch } from '../../hooks/useStore';
import { dismissNotice, selectIsNoticeDismissed } from '../../store/account/accountSlice';
import { selectToday } from '../../store/babies/babySelectors';
import { selectHasFeature } from '../../store/premium/premiumSelectors';
import type { RootState } from '../../store/types';

const getNoticeId = (article: Article) => `article:${article.id}`;

export const dismissArticleNotice = (article: Article) => dismissNotice(getNoticeId(article));

/** Returns the most relevant current article, or null if it is read, dismissed or locked. */
export function selectUnreadArticle(state: RootState, baby: Baby): Article | null {
  const [article] = groupArticlesByAge(getAge(baby, selectToday(state, baby)).weeks).current;
  if (!article || selectIsNoticeDismissed(state, getNoticeId(article))) return null;
  return article.isPremium && !selectHasFeature(state, baby, 'allArticles') ? null : article;
}

/** Removes Today's notice about `article`. Reading an article ahead of its age keeps the later notice. */
export function useMarkArticleRead(article: Article): void {
  const dispatch = useAppDispatch();
  const isUnread = useBabySelector(selectUnreadArticle) === article;
  useEffect(() => {
    if (isUnread) dispatch(dismissArticleNotice(article));
  }, [dispatch, article, isUnread]);
}
