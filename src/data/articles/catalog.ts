import type * as englishBodies from './en';
import type { SourceId } from './sources';

export type ArticleId = keyof typeof englishBodies;

/** Inclusive weeks of adjusted age. */
export interface AgeRange {
  fromWeeks: number;
  toWeeks: number;
}

/** The title, summary and search tags are under `learn.articles` in the translations. */
export interface Article {
  id: ArticleId;
  category: 'regression' | 'stage' | 'safety' | 'guide';
  /** Null for an article that applies at every age. */
  ageRange: AgeRange | null;
  isPremium: boolean;
  sourceIds: SourceId[];
}

/** Articles with an `ageRange` are in order of `fromWeeks`. */
export const ARTICLES: readonly Article[] = [
  {
    id: 'newbornSleep',
    category: 'stage',
    ageRange: { fromWeeks: 0, toWeeks: 7 },
    isPremium: false,
    sourceIds: ['sleepLogs', 'underFiveGuidelines', 'sleepDuration', 'newbornFeeding'],
  },
  {
    id: 'dayAndNight',
    category: 'stage',
    ageRange: { fromWeeks: 3, toWeeks: 7 },
    isPremium: false,
    sourceIds: ['sleepLogs', 'normalSleep'],
  },
  {
    id: 'firstRhythm',
    category: 'stage',
    ageRange: { fromWeeks: 8, toWeeks: 14 },
    isPremium: false,
    sourceIds: ['sleepLogs', 'safeSleep'],
  },
  {
    id: 'regression4Months',
    category: 'regression',
    ageRange: { fromWeeks: 15, toWeeks: 21 },
    isPremium: false,
    sourceIds: ['sleepLogs', 'safeSleep'],
  },
  {
    id: 'fourToThreeNaps',
    category: 'stage',
    ageRange: { fromWeeks: 18, toWeeks: 23 },
    isPremium: true,
    sourceIds: ['sleepLogs'],
  },
  {
    id: 'regression6Months',
    category: 'regression',
    ageRange: { fromWeeks: 24, toWeeks: 30 },
    isPremium: true,
    sourceIds: ['nightFeeding', 'safeSleep'],
  },
  {
    id: 'threeToTwoNaps',
    category: 'stage',
    ageRange: { fromWeeks: 27, toWeeks: 39 },
    isPremium: true,
    sourceIds: ['sleepLogs'],
  },
  {
    id: 'regression8Months',
    category: 'regression',
    ageRange: { fromWeeks: 34, toWeeks: 44 },
    isPremium: true,
    sourceIds: ['crawling', 'standing'],
  },
  {
    id: 'separationAnxiety',
    category: 'stage',
    ageRange: { fromWeeks: 42, toWeeks: 50 },
    isPremium: true,
    sourceIds: ['routineTrial', 'safeSleep'],
  },
  {
    id: 'regression12Months',
    category: 'regression',
    ageRange: { fromWeeks: 50, toWeeks: 57 },
    isPremium: true,
    sourceIds: ['crawling', 'standing', 'sleepDuration'],
  },
  {
    id: 'twoToOneNap',
    category: 'stage',
    ageRange: { fromWeeks: 54, toWeeks: 78 },
    isPremium: true,
    sourceIds: ['normalSleep', 'sleepDuration'],
  },
  {
    id: 'regression18Months',
    category: 'regression',
    ageRange: { fromWeeks: 75, toWeeks: 84 },
    isPremium: true,
    sourceIds: ['normalSleep', 'routineTrial'],
  },
  {
    id: 'bedtimeStalling',
    category: 'stage',
    ageRange: { fromWeeks: 85, toWeeks: 102 },
    isPremium: true,
    sourceIds: ['routineSurvey', 'routineTrial'],
  },
  {
    id: 'regression24Months',
    category: 'regression',
    ageRange: { fromWeeks: 101, toWeeks: 112 },
    isPremium: true,
    sourceIds: ['napCessation', 'sleepDuration'],
  },
  {
    id: 'cribToBed',
    category: 'stage',
    ageRange: { fromWeeks: 113, toWeeks: 156 },
    isPremium: true,
    sourceIds: ['cribSurvey'],
  },
  {
    id: 'endOfNaps',
    category: 'stage',
    ageRange: { fromWeeks: 130, toWeeks: 260 },
    isPremium: true,
    sourceIds: ['napCessation', 'sleepDuration'],
  },
  { id: 'safeSleep', category: 'safety', ageRange: null, isPremium: false, sourceIds: ['safeSleep'] },
  {
    id: 'whenToGetHelp',
    category: 'safety',
    ageRange: null,
    isPremium: false,
    sourceIds: ['seriousIllness', 'sleepApnea'],
  },
  {
    id: 'howMuchSleep',
    category: 'guide',
    ageRange: null,
    isPremium: false,
    sourceIds: ['sleepDuration', 'underFiveGuidelines', 'normalSleep', 'adjustedAge'],
  },
  { id: 'sleepCues', category: 'guide', ageRange: null, isPremium: false, sourceIds: ['normalSleep'] },
  {
    id: 'bedtimeRoutine',
    category: 'guide',
    ageRange: null,
    isPremium: false,
    sourceIds: ['routineTrial', 'routineSurvey'],
  },
  {
    id: 'nightFeeds',
    category: 'guide',
    ageRange: null,
    isPremium: false,
    sourceIds: ['newbornFeeding', 'nightFeeding'],
  },
  { id: 'shortNaps', category: 'guide', ageRange: null, isPremium: true, sourceIds: ['sleepLogs'] },
  { id: 'earlyWaking', category: 'guide', ageRange: null, isPremium: true, sourceIds: ['sleepLogs'] },
  {
    id: 'daycare',
    category: 'guide',
    ageRange: null,
    isPremium: true,
    sourceIds: ['safeSleep', 'sleepLogs'],
  },
  {
    id: 'travelAndClockChanges',
    category: 'guide',
    ageRange: null,
    isPremium: true,
    sourceIds: ['safeSleep'],
  },
];
