import { setImmediate } from 'node:timers/promises';
import { createFakeClock } from '../../../../dev/fakes/clock';
import { createFakeCrashReporter, createFakeHaptics } from '../../../../dev/fakes/phone';
import { ApiError } from '../../../shared/api';
import type { ToneName } from '../../../shared/device';
import { FloorControl } from '../lib/FloorControl';
import type { FloorState } from '../model/types';

function createFloorControl() {
  const device = {
    clock: createFakeClock(),
    crashReporter: createFakeCrashReporter(),
    haptics: createFakeHaptics(),
  };
  const tones: ToneName[] = [];
  const states: FloorState[] = [];
  const server = { hasFloor: false, respond: (_error?: ApiError) => undefined as void };
  const control = new FloorControl(
    { device, audio: { playTone: name => void tones.push(name) } },
    {
      hasFloor: () => server.hasFloor,
      requestFloor: () =>
        new Promise((resolve, reject) => {
          server.respond = error => {
            server.hasFloor = !error;
            return error ? reject(error) : resolve();
          };
        }),
      releaseFloor: async () => void (server.hasFloor = false),
    },
    state => states.push(state),
  );

  async function pressAndRespond(error?: ApiError) {
    control.handlePress();
    await setImmediate();
    server.respond(error);
    await setImmediate();
  }
  return { ...device, control, server, states, tones, pressAndRespond };
}

describe('FloorControl', () => {
  it('signals a granted floor with a tone and a haptic', async () => {
    const { pressAndRespond, states, tones, haptics } = createFloorControl();

    await pressAndRespond();

    expect(states).toEqual(['requesting', 'granted']);
    expect([tones, haptics.playedPatterns]).toEqual([['granted'], ['success']]);
  });

  it.each([
    ['floorBusy', 'busy'],
    ['unreachable', 'unreachable'],
  ])('signals the error %s as %s', async (code, expectedState) => {
    const { pressAndRespond, states, tones, haptics } = createFloorControl();

    await pressAndRespond(new ApiError(code, code));

    expect(states).toEqual(['requesting', expectedState]);
    expect([tones, haptics.playedPatterns]).toEqual([['busy'], ['error']]);
  });

  it('releases the floor after 60 s', async () => {
    const { pressAndRespond, clock, states, server } = createFloorControl();
    await pressAndRespond();

    clock.advance(59_999);
    expect(states.at(-1)).toBe('granted');
    clock.advance(1);
    await setImmediate();

    expect([states.at(-1), server.hasFloor]).toEqual(['expired', false]);
  });

  it('does not transmit if the grant arrives after the release', async () => {
    const { control, server, states } = createFloorControl();
    control.handlePress();
    await setImmediate();

    control.handleRelease();
    server.respond();
    await setImmediate();

    expect([states, server.hasFloor]).toEqual([['requesting', 'idle'], false]);
  });

  it('stops when the server has given the floor to another participant', async () => {
    const { pressAndRespond, control, server, states } = createFloorControl();
    await pressAndRespond();

    server.hasFloor = false;
    control.handleRoomChange();

    expect(states.at(-1)).toBe('unreachable');
  });

  it('repeats a release that the server did not receive', async () => {
    const { control, server } = createFloorControl();
    server.hasFloor = true;

    control.handleRoomChange();
    await setImmediate();

    expect(server.hasFloor).toBe(false);
  });
});
