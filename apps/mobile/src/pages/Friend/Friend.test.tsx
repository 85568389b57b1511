import { fireEvent, screen } from '@testing-library/react-native';
import { startSession } from '@/store/session';
import { fakeServer, refusal } from '@/testing/fakeServer';
import { aUser } from '@/testing/fixtures';
import { renderScreen } from '@/testing/renderScreen';
import { FriendPage } from '.';

const none = { percent: null, shared: 0, judged: 0, overlap: null, agreement: null };
const movie = { percent: 74, shared: 20, judged: 0, overlap: 25, agreement: null };
const profile = {
  username: 'pal',
  isSample: false,
  twin: { overall: 74, shared: 20, hubs: { movie, tv: none, book: none } },
};

beforeEach(() => startSession({ sessionToken: 'token', user: aUser() }));

test('a failed load shows no score', async () => {
  fakeServer({ 'GET /friends/pal': () => refusal(500, 'It broke.') });
  renderScreen(FriendPage, { username: 'pal' });
  await screen.findByText('It broke.');
  expect(screen.queryByText(/%/)).toBeNull();
});

test('the score leaves the screen as soon as any call says that the friendship is over', async () => {
  const answers = { 'GET /friends/pal': () => profile };
  fakeServer(answers);
  renderScreen(FriendPage, { username: 'pal' });
  await screen.findByLabelText('Twin score 74%');
  screen.getByText('Needs 3 films you both rated');

  answers['GET /friends/pal/comparison'] = () => refusal(404);
  fireEvent.press(screen.getByText('TV'));
  await screen.findByText('You and pal are not friends');
  expect(screen.queryByLabelText('Twin score 74%')).toBeNull();
});
