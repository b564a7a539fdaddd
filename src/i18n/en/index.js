import audit from './audit.json';
import caseFile from './case.json';
import common from './common.json';
import compliance from './compliance.json';
import document from './document.json';
import home from './home.json';
import registerImport from './import.json';
import officer from './officer.json';
import outbox from './outbox.json';
import overview from './overview.json';
import permit from './permit.json';
import photo from './photo.json';
import printer from './printer.json';
import problem from './problem.json';
import profile from './profile.json';
import property from './property.json';
import report from './report.json';
import review from './review.json';
import route from './route.json';
import settings from './settings.json';
import signIn from './signIn.json';
import signature from './signature.json';
import summons from './summons.json';
import ticket from './ticket.json';

export const en = {
  audit,
  case: caseFile,
  common,
  compliance,
  document,
  home,
  import: registerImport,
  officer,
  outbox,
  overview,
  permit,
  photo,
  printer,
  problem,
  profile,
  property,
  report,
  review,
  route,
  settings,
  signIn,
  signature,
  summons,
  ticket,
};
