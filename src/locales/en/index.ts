import contract from '@contract/locales/en';
import account from './account.json';
import app from './app.json';
import auth from './auth.json';
import chat from './chat.json';
import common from './common.json';
import device from './device.json';
import events from './events.json';
import family from './family.json';
import highlights from './highlights.json';
import hosting from './hosting.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import people from './people.json';
import places from './places.json';
import resume from './resume.json';
import safety from './safety.json';
import settings from './settings.json';
import sharing from './sharing.json';

export default {
  ...contract,
  account,
  app,
  auth,
  chat,
  common,
  device,
  events,
  family,
  highlights,
  hosting,
  notifications,
  onboarding,
  people,
  places,
  resume,
  safety,
  settings,
  sharing,
};
