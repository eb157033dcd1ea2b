import { API_URL, createDevApi } from './devApi';
import { runEntry } from './runEntry';

runEntry(async () => {
  const api = await createDevApi(API_URL);
  await api.start();
  console.log(`The Full Nine API is running at ${API_URL}`);
  return api.stop;
});
