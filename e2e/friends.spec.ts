import type { Locator, Page } from '@playwright/test';
import { catalogApi, friendsApi, peopleApi, type MediaType, type Title } from '@twinpicks/core';
import { makeFriends } from '../apps/server/src/friends/testing';
import {
  button,
  checkScreen,
  cutOffApi,
  expect,
  signUpInBrowser,
  test,
  type ProcessUser,
} from './support';

async function someTitles(user: ProcessUser, type: MediaType, limit: number): Promise<Title[]> {
  return (await user.call(catalogApi.search, { query: { q: 'the', type, limit } })).items;
}

async function markAll(user: ProcessUser, titles: Title[], rate?: (at: number) => number) {
  for (const [at, title] of titles.entries()) await user.mark(title.id, { rating: rate?.(at) });
}

const hubBar = (page: Page, hub: string): Locator =>
  page.getByRole('radiogroup', { name: 'Match by hub' }).getByRole('radio', { name: hub });
const section = (page: Page, name: string): Locator =>
  page.getByRole('group', { name, exact: true });
const friendRow = (page: Page, username: string): Locator =>
  page.getByRole('button', { name: new RegExp(`^${username} `) });

async function confirmAs(page: Page, label: string): Promise<void> {
  await button(page.getByRole('alertdialog'), label).click();
}

test('acceptance 6: two shared shows are not enough overlap, and swiping theirs gives a score', async ({
  page,
  user,
  newUser,
}) => {
  const friend = await newUser('friend');
  await makeFriends(user, friend);
  const shows = await someTitles(user, 'tv', 6);
  await markAll(user, shows.slice(0, 2));
  await markAll(friend, shows);

  await page.goto('/app/social');
  await friendRow(page, friend.username).click();
  await expect(hubBar(page, 'TV')).toContainText('Not enough overlap');
  await expect(hubBar(page, 'TV')).toContainText('2 shared');
  await hubBar(page, 'TV').click();
  await expect(page.getByText('1 more shared show to a score')).toBeVisible();
  await checkScreen(page, 'friend-no-overlap');

  await button(page, 'Swipe their shows').click();
  await page.getByTestId('top-card').waitFor();
  await button(page, 'Mark as watched').click();
  await button(page, 'Back').last().click();
  await expect(hubBar(page, 'TV')).toContainText(/3 shared\s*\d+%/);
  await expect(page.getByText('An early reading, from 3 shared titles')).toBeVisible();
});

test('two browsers go from an invite, through sign-up, to the profile and unfriending', async ({
  page,
  user,
  server,
  openBrowser,
}) => {
  await page.goto('/app/social');
  await expect(page.getByText('Find your taste twin')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeHidden();
  await checkScreen(page, 'social-empty');
  await button(page, 'Add a friend').click();
  await button(page, 'Make an invite link').click();
  await expect(page.getByRole('img', { name: 'QR code of your invite' })).toBeVisible();
  const url = await page.getByText(/\/app\/invite\//).innerText();
  await checkScreen(page, 'add-friends');

  const guest = await openBrowser();
  await guest.goto(new URL(url).pathname);
  await signUpInBrowser(guest, server, 'Invited.Guest');
  await expect(guest.getByText(`${user.username} wants to compare taste`)).toBeVisible();
  await checkScreen(guest, 'invite');
  await button(guest, 'Accept invite').click();
  await expect(hubBar(guest, 'Films')).toBeVisible();

  await button(page, 'Revoke').click();
  await confirmAs(page, 'Revoke');
  await expect(button(page, 'Make an invite link')).toBeVisible();
  await button(page, 'Back').click();
  await friendRow(page, 'Invited.Guest').click();
  await button(page, 'More').click();
  await button(page, 'Unfriend').click();
  await confirmAs(page, 'Unfriend');
  await expect(page.getByText('Find your taste twin')).toBeVisible();

  await guest.reload();
  await expect(guest.getByText(`You and ${user.username} are not friends`)).toBeVisible();
  await guest.goto(new URL(url).pathname);
  await expect(guest.getByText('This invite no longer works')).toBeVisible();
});

test('the profile explains the score and leads to something to watch', async ({
  page,
  user,
  newUser,
}) => {
  const friend = await newUser('friend');
  await makeFriends(user, friend);
  const films = await someTitles(user, 'movie', 90);
  const taste = (at: number): number => 3 + ((at * 5) % 8);
  await markAll(user, films.slice(0, 55), taste);
  await markAll(friend, films.slice(20, 85), at => (at % 4 ? taste(at + 20) : 13 - taste(at + 20)));
  for (const who of [user, friend]) await who.mark(films[89]!.id, { state: 'watchlist' });
  const { twin } = await user.call(friendsApi.profile, { params: friend });

  await page.goto(`/app/friend/${friend.username}`);
  await expect(page.getByRole('img', { name: `Twin score ${twin.overall}%` })).toBeVisible();
  await expect(page.getByText('Based on 35 shared titles')).toBeVisible();
  await expect(page.getByText('35 films you both rated')).toBeVisible();
  await checkScreen(page, 'friend');
  for (const name of ['You both loved', 'Biggest disagreements', 'On both watchlists']) {
    await expect(section(page, name)).toBeVisible();
  }
  await section(page, 'You both loved').scrollIntoViewIfNeeded();
  await checkScreen(page, 'friend-rails');
  await button(page, 'Swipe their films').scrollIntoViewIfNeeded();
  await expect(section(page, 'Genres you share')).toBeVisible();
  await checkScreen(page, 'friend-likings');

  await button(page, 'All: You both watched').click();
  await expect(page.getByText(`Films · You and ${friend.username}`)).toBeVisible();
  await checkScreen(page, 'friend-titles');
  await button(page, 'Back').last().click();

  await button(page, 'Find something to watch').click();
  await page
    .getByRole('button', { name: /^Add .* to watchlist$/ })
    .first()
    .click();
  const wanted = async () => (await user.allMarks()).filter(mark => mark.state === 'watchlist');
  await expect.poll(wanted).toHaveLength(2);

  await page.goto(`/app/title/${films[21]!.id}`);
  await expect(section(page, 'Friends')).toContainText(friend.username);
  await expect(section(page, 'Friends')).toContainText(String(taste(21)));
  await section(page, 'Friends').scrollIntoViewIfNeeded();
  await checkScreen(page, 'title-friends');
});

test('requests raise a badge, and the list sorts, searches and opens offline', async ({
  page,
  user,
  newUser,
}) => {
  await page.setViewportSize({ width: 360, height: 740 });
  const [twin, other] = [await newUser('zz_twin'), await newUser('an_unlike_friend_')];
  const [asker, pest] = [await newUser('asker_of_long_name'), await newUser('pest')];
  await makeFriends(user, twin, other);
  const films = await someTitles(user, 'movie', 12);
  for (const who of [user, twin]) await markAll(who, films, at => 1 + (at % 10));
  await markAll(other, films, at => 10 - (at % 10));
  for (const who of [asker, pest])
    await who.call(friendsApi.request, { body: { username: user.username } });

  await page.goto('/app/');
  await page.getByLabel('2 Social updates').click();
  await expect(button(page, `Accept ${asker.username}`)).toBeVisible();
  await checkScreen(page, 'social');
  await button(page, `Decline ${pest.username}`).click();
  await button(page, `Accept ${asker.username}`).click();
  await expect(friendRow(page, asker.username)).toContainText('Not enough overlap');
  await expect(page.getByLabel(/Social update/)).toBeHidden();

  const top = async (name: string) => (await friendRow(page, name).boundingBox())!.y;
  const isTwinFirst = async () => (await top(twin.username)) < (await top(other.username));
  await expect.poll(isTwinFirst).toBe(true);
  await page.getByRole('radio', { name: 'Name' }).click();
  await expect.poll(isTwinFirst).toBe(false);
  await page.getByRole('searchbox', { name: 'Search friends' }).fill('TWIN');
  await expect(friendRow(page, other.username)).toBeHidden();

  await cutOffApi(page);
  await page.reload();
  await expect(friendRow(page, twin.username)).toContainText('Taste twins');
  await expect(button(page, 'Retry')).toBeVisible();
  await friendRow(page, twin.username).click();
  await expect(page.getByRole('heading', { name: /offline|didn't load/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /Twin score/ })).toBeHidden();
});

test('a person is found, asked, reported, blocked and unblocked', async ({
  page,
  user,
  newUser,
}) => {
  const other = await newUser('Findable');
  const { username } = other;
  await page.goto('/app/add-friends');
  await page.getByRole('searchbox', { name: 'Search by username' }).fill('findab');
  await button(page, `Add ${username}`).click();
  await expect(page.getByText('Request sent')).toBeVisible();
  await checkScreen(page, 'people');
  await button(page, `Cancel ${username}`).click();

  await button(page, username).click();
  await button(page, 'Report').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await button(page, 'Send report').click();
  await expect(page.getByText('Your report was sent.')).toBeVisible();

  await button(page, username).click();
  await checkScreen(page, 'person-menu');
  await button(page, 'Block').click();
  await confirmAs(page, 'Block');
  await expect(page.getByText('Nobody by that name')).toBeVisible();
  const seenByOther = async () =>
    (await other.call(peopleApi.search, { query: { q: user.username } })).items.map(
      person => person.username,
    );
  expect(await seenByOther()).not.toContain(user.username);

  await button(page, 'Clear search').click();
  await button(page, 'Blocked people').click();
  await button(page, `Unblock ${username}`).click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  expect(await seenByOther()).toContain(user.username);
});
