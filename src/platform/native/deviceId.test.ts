import { createDeviceId } from './deviceId';

describe('createDeviceId', () => {
  it('builds a version 4 UUID from crypto.getRandomValues', () => {
    jest
      .spyOn(crypto, 'getRandomValues')
      .mockReturnValue(new Uint8Array(16).fill(0x11));
    expect(createDeviceId()).toBe('11111111-1111-4111-9111-111111111111');
  });
});
