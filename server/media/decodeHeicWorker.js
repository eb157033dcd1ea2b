// Plain JavaScript, because a worker thread loads it outside tsx and the bundle.
const { parentPort, workerData } = require('node:worker_threads');
const decodeHeic = require('heic-decode');

decodeHeic({ buffer: workerData }).then(image => {
  parentPort.postMessage(image, [image.data.buffer]);
});
