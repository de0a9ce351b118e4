import { runInThisContext } from 'node:vm';

/** Jest gives a test a copy of `process.env`; Node applies TZ only when set on the original. */
const environment = runInThisContext('process.env');
const originalTimeZone = environment.TZ;

afterEach(() => {
  if (originalTimeZone === undefined) delete environment.TZ;
  else environment.TZ = originalTimeZone;
});

/** Sets the device's IANA time zone until the end of the test. */
export function setTimeZone(timeZone) {
  environment.TZ = timeZone;
}
