import account from './account.json';
import advice from './advice.json';
import babySetup from './babySetup.json';
import common from './common.json';
import errors from './errors.json';
import format from './format.json';
import growth from './growth.json';
import history from './history.json';
import insights from './insights.json';
import learn from './learn.json';
import log from './log.json';
import more from './more.json';
import notifications from './notifications.json';
import personalization from './personalization.json';
import premium from './premium.json';
import reason from './reason.json';
import settings from './settings.json';
import sharing from './sharing.json';
import sleepAmount from './sleepAmount.json';
import sync from './sync.json';
import today from './today.json';
import transfer from './transfer.json';
import upcoming from './upcoming.json';
import validation from './validation.json';
import welcome from './welcome.json';

export const en = {
  account,
  advice,
  babySetup,
  common,
  errors,
  format,
  growth,
  history,
  insights,
  learn,
  log,
  more,
  notifications,
  personalization,
  premium,
  reason,
  settings,
  sharing,
  sleepAmount,
  sync,
  today,
  transfer,
  upcoming,
  validation,
  welcome,
};
