import { NetworkError } from '../errors';
import { sendRequest } from './transport';

test('an error response with a truncated body throws NetworkError', async () => {
  const headers = { 'X-Server-Time': String(Date.now()) };
  const response = new Response('{"code": "not_fo', { status: 404, headers });

  await expect(sendRequest(async () => response, 1000)).rejects.toBeInstanceOf(NetworkError);
});
