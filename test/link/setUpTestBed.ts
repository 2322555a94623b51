import { TestBed } from './TestBed';

/** Gives each test a new `TestBed`, and fails a test that leaves a reported error unexamined. */
export function setUpTestBed(
  onCreated: (testBed: TestBed) => void,
  { isSignedIn = true } = {},
): void {
  let testBed: TestBed;

  beforeEach(async () => {
    testBed = new TestBed();
    onCreated(testBed);
    await testBed.start();
    if (isSignedIn) await testBed.signIn();
  });

  afterEach(async () => {
    await testBed.stop();
    expect(testBed.device.crashReporter.errors).toEqual([]);
  });
}
