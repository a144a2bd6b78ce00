import { identity } from '../../src/services/identity';

const mockRequest = jest.fn();
jest.mock('expo-apple-authentication/build/ExpoAppleAuthentication', () => ({
  requestAsync: (options) => mockRequest(options),
}));

const newNonce = async () => 'our-nonce';

test('Apple is asked for the address alone, with our nonce', async () => {
  mockRequest.mockResolvedValue({ user: 'sub', identityToken: 'jwt', authorizationCode: 'code' });
  expect(await identity.apple(newNonce)).toEqual({ idToken: 'jwt', authorizationCode: 'code' });
  expect(mockRequest.mock.lastCall[0]).toMatchObject({ nonce: 'our-nonce', requestedScopes: [1] });
});

test('backing out is no error, but a failure is', async () => {
  const failure = (code) => Object.assign(new Error(code), { code });
  mockRequest.mockRejectedValueOnce(failure('ERR_REQUEST_CANCELED'));
  expect(await identity.apple(newNonce)).toBeNull();
  mockRequest.mockRejectedValueOnce(failure('ERR_REQUEST_FAILED'));
  await expect(identity.apple(newNonce)).rejects.toThrow('ERR_REQUEST_FAILED');
});

test('a build without Google’s client ids does not offer Google', () => {
  expect(Object.keys(identity)).toEqual(['apple']);
});
