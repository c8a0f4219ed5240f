import { useEffect, useMemo, useState } from 'react';

import { ARTICLE_ASSETS } from '../../data/articles/articleAssets';
import type { Article } from '../../data/articles/catalog';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectLanguage } from '../../store/preferences/preferenceSelectors';

interface ReadResult {
  assetIds: number[];
  /** Undefined when a read failed. */
  bodies?: string[];
}

/** Reads the Markdown of `articles`, which must be a stable array, in the app's language. */
export function useArticleBodies(articles: readonly Article[]) {
  const { device } = useServices();
  const language = useAppSelector(selectLanguage);
  const assetIds = useMemo(
    () => articles.map(({ id }) => ARTICLE_ASSETS[language][id]),
    [articles, language],
  );
  const [lastResult, setLastResult] = useState<ReadResult | null>(null);
  const result = lastResult?.assetIds === assetIds ? lastResult : null;

  useEffect(() => {
    if (result) return;
    let isCurrent = true;
    void Promise.all(assetIds.map((assetId) => device.readTextAsset(assetId)))
      .catch(() => undefined)
      .then((bodies) => {
        if (isCurrent) setLastResult({ assetIds, bodies });
      });
    return () => {
      isCurrent = false;
    };
  }, [device, assetIds, result]);

  return {
    bodies: result?.bodies,
    hasFailed: result !== null && !result.bodies,
    retryRead: () => setLastResult(null),
  };
}

export function useArticleBody(article: Article) {
  const { bodies, ...status } = useArticleBodies(useMemo(() => [article], [article]));
  return { body: bodies?.[0], ...status };
}
