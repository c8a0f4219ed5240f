import type { Language } from '../../domain/account/user';
import type { ArticleId } from './catalog';
import * as en from './en';
import * as es from './es';
import * as fr from './fr';

/** The asset id of each article's Markdown body. */
export const ARTICLE_ASSETS: Record<Language, Record<ArticleId, number>> = { en, es, fr };
