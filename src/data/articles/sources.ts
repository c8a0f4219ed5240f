export interface Source {
  /** The title or a short description, in the language of publication. */
  title: string;
  publication: string;
  url?: string;
}

export const SOURCES = {
  sleepDuration: {
    title: 'Consensus statement on the recommended amount of sleep for healthy children',
    publication: 'American Academy of Sleep Medicine, 2016',
    url: 'https://doi.org/10.5664/jcsm.6288',
  },
  underFiveGuidelines: {
    title: 'Guidelines on physical activity, sedentary behaviour and sleep for children under 5 years of age',
    publication: 'World Health Organization, 2019',
  },
  normalSleep: {
    title: 'Normal sleep patterns in infants and children',
    publication: 'Galland et al., 2012',
  },
  sleepLogs: {
    title: 'Development of infant and toddler sleep patterns: real-world data from a mobile application',
    publication: 'Mindell et al., 2016',
  },
  routineTrial: {
    title: 'A nightly bedtime routine: impact on sleep in young children and maternal mood',
    publication: 'Mindell et al., 2009',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC2675894/',
  },
  routineSurvey: {
    title: 'Bedtime routines for young children: a dose-dependent association with sleep outcomes',
    publication: 'Mindell et al., 2015',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC4402657/',
  },
  nightFeeding: {
    title: 'Infant sleep and night feeding patterns during later infancy',
    publication: 'Brown & Harries, 2015',
    url: 'https://doi.org/10.1089/bfm.2014.0153',
  },
  crawling: {
    title: 'Sleep as a mirror of developmental transitions in infancy: the case of crawling',
    publication: 'Scher & Cohen, 2015',
    url: 'https://doi.org/10.1111/mono.12145',
  },
  standing: {
    title: 'Sleep disruption and motor development',
    publication: 'Atun-Einy & Scher, 2016',
    url: 'https://pubmed.ncbi.nlm.nih.gov/26704990/',
  },
  napCessation: {
    title: 'Review of napping patterns in children',
    publication: 'PubMed Central, PMC9704850',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC9704850/',
  },
  cribSurvey: {
    title: 'Survey of toddlers’ sleep in cribs and beds',
    publication: 'PubMed Central, PMC6432782',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC6432782/',
  },
  safeSleep: {
    title: 'Sleep-related infant deaths: updated 2022 recommendations',
    publication: 'American Academy of Pediatrics, 2022',
  },
  adjustedAge: {
    title: 'Age terminology during the perinatal period',
    publication: 'American Academy of Pediatrics, 2004',
  },
  sleepApnea: { title: 'Sleep apnea and your child', publication: 'American Academy of Pediatrics' },
  newbornFeeding: { title: 'Newborn sleep, FAQ 20057752', publication: 'Mayo Clinic' },
  seriousIllness: { title: 'Guidance on serious illness in babies', publication: 'HSE, NHS' },
} satisfies Record<string, Source>;

export type SourceId = keyof typeof SOURCES;
