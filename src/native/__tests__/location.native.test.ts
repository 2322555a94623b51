import Geolocation from '@react-native-community/geolocation';
import { createFakeClock } from '../../../dev/fakes/clock';
import { createAndroidLocation } from '../location/androidLocation';
import { createIosLocation } from '../location/iosLocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const library = jest.mocked(Geolocation);
const clock = createFakeClock();
const GPS_REQUEST = { provider: 'gps', timeoutMs: 8000 } as const;

function createResponse(accuracy: number, ageMs = 0) {
  const motion = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
  const coords = { latitude: 47, longitude: 8, accuracy, ...motion };
  return { coords, timestamp: clock.getNowMs() - ageMs };
}

beforeEach(() => jest.clearAllMocks());

describe('Android', () => {
  function readNetworkPosition() {
    const read = createAndroidLocation(clock).readPosition({ ...GPS_REQUEST, provider: 'network' });
    const [onPosition, , options] = library.getCurrentPosition.mock.lastCall ?? [];
    onPosition?.(createResponse(5));
    return { read, options };
  }

  it('labels a position by the requested provider', async () => {
    const { read, options } = readNetworkPosition();

    expect(options).toMatchObject({ enableHighAccuracy: false });
    expect(await read).toEqual({ lat: 47, lng: 8, accuracyM: 5, source: 'wifi' });
  });

  it("limits a cached position's age and the request's duration", () => {
    expect(readNetworkPosition().options).toMatchObject({ maximumAge: 5000, timeout: 8000 });
  });

  it('gives no position if the library never calls back', async () => {
    const read = createAndroidLocation(clock).readPosition(GPS_REQUEST);

    clock.advance(9000);

    expect(await read).toBeUndefined();
  });
});

describe('iOS', () => {
  it('watches until a position is not stale', async () => {
    const read = createIosLocation(clock).readPosition(GPS_REQUEST);
    const [onPosition] = library.watchPosition.mock.lastCall ?? [];

    onPosition?.(createResponse(5, 60_000));
    onPosition?.(createResponse(65));

    expect(await read).toMatchObject({ accuracyM: 65 });
    expect(library.clearWatch).toHaveBeenCalledTimes(1);
  });

  it('estimates the source from the accuracy', async () => {
    const read = createIosLocation(clock).readPosition(GPS_REQUEST);
    const [onPosition] = library.watchPosition.mock.lastCall ?? [];

    onPosition?.(createResponse(65));

    expect(await read).toMatchObject({ source: 'wifi' });
  });

  it('keeps one watch running between reads while background access is held', async () => {
    const location = createIosLocation(clock);
    const countWatches = () =>
      library.watchPosition.mock.calls.length - library.clearWatch.mock.calls.length;
    const releaseAccess = location.holdBackgroundAccess();
    const read = location.readPosition(GPS_REQUEST);

    clock.advance(8000);

    expect([await read, countWatches()]).toEqual([undefined, 1]);
    expect(library.setRNConfiguration).toHaveBeenLastCalledWith({
      skipPermissionRequests: false,
      authorizationLevel: 'always',
    });
    releaseAccess();
    expect(countWatches()).toBe(0);
  });
});
