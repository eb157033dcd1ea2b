import common from './common.json';
import events from './events.json';
import highlights from './highlights.json';
import family from './family.json';
import labels from './labels.json';
import resume from './resume.json';
import users from './users.json';

export default {
  labels,
  validation: { common, events, family, highlights, resume, users },
};
