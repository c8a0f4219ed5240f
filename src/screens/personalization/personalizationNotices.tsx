import type { Notice } from '../today/notices/notice';

export const personalizationNotices: Notice[] = [];
