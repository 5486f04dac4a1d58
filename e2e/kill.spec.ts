import { expect, test } from '@test/browser/fixtures';
import { killWhileEditing } from '@test/browser/killWhileEditing';
import { seededRandom } from '@test/logic/seededRandom';

test('a browser killed while editing reopens sound, whole and up to date', async ({ baseURL }) => {
  test.setTimeout(180_000);
  // `npm run soak` holds the same promises with no slack, on a machine that is doing nothing else.
  const kept = await killWhileEditing({ url: baseURL!, rounds: 4, random: seededRandom(7), slackMs: 1500 });
  expect(kept).toBeGreaterThan(2);
});
