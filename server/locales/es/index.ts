import contract from '@contract/locales/es';
import auth from './auth.json';
import chat from './chat.json';
import events from './events.json';
import family from './family.json';
import highlights from './highlights.json';
import hosting from './hosting.json';
import http from './http.json';
import media from './media.json';
import notifications from './notifications.json';
import pages from './pages.json';
import places from './places.json';
import resume from './resume.json';
import safety from './safety.json';
import sharing from './sharing.json';
import users from './users.json';

export default {
  ...contract,
  auth,
  chat,
  events,
  family,
  highlights,
  hosting,
  http,
  media,
  notifications,
  pages,
  places,
  resume,
  safety,
  sharing,
  users,
};
