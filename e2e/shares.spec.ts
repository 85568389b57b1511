import { makeFriends } from '../apps/server/src/friends/testing';
import { button, checkScreen, expect, findTitle, test } from './support';

test('acceptance 5: a title sent to a friend notifies them and reaches their Inbox', async ({
  page,
  user,
  newUser,
  openBrowser,
}) => {
  const friend = await newUser('friend');
  await makeFriends(user, friend);
  const theirs = await openBrowser(friend);
  // A headless browser shows no notification, so the page's own constructor records them.
  await theirs.addInitScript(() => {
    window.notified = [];
    window.Notification = class {
      static permission = 'granted';
      constructor(title, { body }) {
        window.notified.push([title, body]);
      }
    };
  });
  const firstCount = theirs.waitForResponse('**/shares/unread');
  await theirs.goto(`${friend.origin}/app`);
  await firstCount;

  const note = 'The <b>best</b> heist & no spoilers';
  await page.goto(`/app/title/${(await findTitle(user, 'Heat')).id}`);
  await button(page, 'Send to a friend').click();
  await page.getByRole('radio', { name: friend.username }).click();
  await page.getByLabel('Note (optional)').fill('a'.repeat(281));
  await expect(button(page, 'Send')).toBeDisabled();
  await page.getByLabel('Note (optional)').fill(note);
  await checkScreen(page, 'send');
  await button(page, 'Send').click();
  await expect(page.getByText(`Sent to ${friend.username}.`)).toBeVisible();

  await expect
    .poll(() => theirs.evaluate(() => window.notified), { timeout: 40_000 })
    .toEqual([[`${user.username} sent you Heat`, note]]);
  const socialTab = theirs.getByRole('tab', { name: /Social/ });
  await expect(socialTab).toContainText('1');
  await socialTab.click();
  await theirs.getByRole('button', { name: /Inbox/ }).click();
  await expect(theirs.getByText(note)).toBeVisible();
  await checkScreen(theirs, 'inbox');

  await button(theirs, 'Report the note on Heat').click();
  await theirs.getByRole('radio', { name: 'Spam' }).click();
  await checkScreen(theirs, 'report');
  await button(theirs, 'Send report').click();
  await expect(theirs.getByText('The note was reported.')).toBeVisible();
  await button(theirs, 'Back').click();
  await expect(socialTab).not.toContainText('1');
});
