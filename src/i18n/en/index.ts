import advice from './advice.json';
import babySetup from './babySetup.json';
import common from './common.json';
import errors from './errors.json';
import format from './format.json';
import log from './log.json';
import reason from './reason.json';
import sleepAmount from './sleepAmount.json';
import today from './today.json';
import validation from './validation.json';
import welcome from './welcome.json';

export const en = {
  advice,
  babySetup,
  common,
  errors,
  format,
  log,
  reason,
  sleepAmount,
  today,
  validation,
  welcome,
};
