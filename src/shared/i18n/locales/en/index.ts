import alarms from './alarms.json';
import annunciation from './annunciation.json';
import babyPhone from './babyPhone.json';
import building from './building.json';
import calls from './calls.json';
import common from './common.json';
import connection from './connection.json';
import history from './history.json';
import loneWorker from './loneWorker.json';
import map from './map.json';
import media from './media.json';
import pin from './pin.json';
import readiness from './readiness.json';
import refusals from './refusals.json';
import server from './server.json';
import settings from './settings.json';
import signIn from './signIn.json';
import tasks from './tasks.json';
import voice from './voice.json';

export default {
  alarms,
  annunciation,
  babyPhone,
  building,
  calls,
  common,
  connection,
  history,
  loneWorker,
  map,
  media,
  pin,
  readiness,
  refusals,
  server,
  settings,
  signIn,
  tasks,
  voice,
};
