import { MINUTE } from '@allone/domain/calendar';
import { waitFor } from '@testing-library/react-native';

import { phone, resetPhone } from '@/testing/phone';

import { useSession } from '../session/store';
import { watchPosition } from './position';

const fix = { lat: 10.77, lng: 106.7, accuracyM: 8, mocked: false };

/** The stand-in reports its fix as soon as the search begins. */
async function outcome() {
  let last;
  const stop = watchPosition({
    onSearch: () => (last = 'searching'),
    onFix: (found) => (last = found),
    onProblem: (problem) => (last = problem),
  });
  await waitFor(() => expect(last).toBeDefined());
  stop();
  return last;
}

beforeEach(() => {
  resetPhone();
  phone.fix = fix;
});

test('a lapsed "Only this time" is asked for again, and a refusal then stands', async () => {
  const lapsed = { status: 'denied', granted: false, canAskAgain: true };
  Object.assign(phone, { permission: lapsed, answer: { status: 'granted', granted: true } });
  expect(await outcome()).toEqual(fix);

  phone.permission = lapsed;
  expect(await outcome()).toBe('denied');
  expect(phone.timesAsked).toBe(1);
});

test("GPS is enough, without Google's Location Accuracy", async () => {
  phone.networkLocation = false;
  expect(await outcome()).toEqual(fix);
});

test("an old fix is ignored, unless it is the phone's clock that runs ahead", async () => {
  phone.fix = { ...fix, timestamp: Date.now() - 5 * MINUTE };
  expect(await outcome()).toBe('searching');

  useSession.setState({ clockSkew: -5 * MINUTE });
  expect(await outcome()).toEqual(fix);
});
