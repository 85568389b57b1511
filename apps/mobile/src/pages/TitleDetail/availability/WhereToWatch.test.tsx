import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { OfferBadges } from '@/components/titles/OfferBadges';
import { repliesStored } from '@/services/replyCache';
import { startSession } from '@/store/session';
import { fakeServer, refusal } from '@/testing/fakeServer';
import { aUser } from '@/testing/fixtures';
import { renderScreen } from '@/testing/renderScreen';
import { WhereToWatch } from './WhereToWatch';

const ROUTE = 'GET /availability/movie:550';
const Section = () => <WhereToWatch titleId="movie:550" />;

function anOffer(service, { hoursOld = 1, ...changes } = {}) {
  const checkedAt = new Date(Date.now() - hoursOld * 3_600_000).toISOString();
  return { service, type: 'stream', checkedAt, isMine: true, isSample: false, ...changes };
}
const replyOf = offers => () => ({
  titleId: 'movie:550',
  region: 'UK',
  offers,
  mayBeOutOfDate: false,
});

beforeEach(async () => {
  await repliesStored();
  await AsyncStorage.clear();
  await startSession({ sessionToken: 'token', user: aUser() });
});

test('a slow call shows the kept reply, which goes on ageing', async () => {
  fakeServer({ [ROUTE]: replyOf([anOffer('NOW', { hoursOld: 49 })]) });
  const first = renderScreen(Section);
  await screen.findByText('NOW');
  first.unmount();

  let answer;
  fakeServer({ [ROUTE]: () => new Promise(resolve => (answer = resolve)) });
  renderScreen(Section);
  await screen.findByText('NOW');
  expect(screen.getByText(/may be out of date/)).toBeTruthy();
  answer(replyOf([anOffer('MUBI')])());
  await screen.findByText('MUBI');
  expect(screen.queryByText(/may be out of date/)).toBeNull();
});

test('a failed first call offers a retry', async () => {
  fakeServer({ [ROUTE]: () => refusal(500) });
  renderScreen(Section);
  const retry = await screen.findByLabelText('Retry');
  fakeServer({ [ROUTE]: replyOf([]) });
  fireEvent.press(retry);
  expect(await screen.findByText('No availability data')).toBeTruthy();
});

test('badges tell own services from others, and label old and invented offers', async () => {
  const other = { isMine: false, isSample: true, hoursOld: 49 };
  const offers = [anOffer('NOW'), anOffer('MUBI', other), anOffer('ITVX', other)];
  renderScreen(() => <OfferBadges offers={offers} />);
  await screen.findByText('Stream on NOW');
  expect(screen.getByText('Elsewhere: MUBI +1')).toBeTruthy();
  expect(screen.getByText(/not real ones.*may be out of date/)).toBeTruthy();
});
