import { waitFor } from '@testing-library/react-native';
import { Networking } from 'react-native';

test('an upload passes the URI of its file, not its bytes, to the native network module', async () => {
  // axios selects its XHR adapter when it loads.
  global.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
  const { apiClient } = require('@/api');
  const { uploadVideo } = require('@/api/uploads');
  const uploadUrl = 'https://fullnine.example/uploads/1';
  jest
    .spyOn(apiClient, 'post')
    .mockResolvedValue({ data: { uploadId: '1', uploadUrl } });
  jest.spyOn(apiClient, 'delete').mockResolvedValue({});
  const sendRequest = jest
    .spyOn(Networking, 'sendRequest')
    .mockImplementation();
  const body = { uri: 'file:///cache/clip.mov' };
  const controller = new AbortController();

  const upload = uploadVideo(
    { contentType: 'video/quicktime', body },
    { signal: controller.signal, onProgress: jest.fn() },
  );
  await waitFor(() => expect(sendRequest).toHaveBeenCalled());
  controller.abort();
  await expect(upload).rejects.toThrow('canceled');

  const [method, , url, headers, sentBody] = sendRequest.mock.lastCall;
  expect([method, url, headers['content-type'], sentBody]).toEqual([
    'PUT',
    uploadUrl,
    'video/quicktime',
    body,
  ]);
});
