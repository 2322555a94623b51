import { TestBed } from './TestBed';

/** Gives each test a new `TestBed`, and fails a test that leaves a reported error unexamined. */
export function setUpTestBed(onCreated: (bed: TestBed) => void, { isSignedIn = true } = {}): void {
  let bed: TestBed;

  beforeEach(async () => {
    bed = new TestBed();
    onCreated(bed);
    await bed.start();
    if (isSignedIn) await bed.signIn();
  });

  afterEach(async () => {
    await bed.stop();
    expect(bed.device.crashReporter.errors).toEqual([]);
  });
}
