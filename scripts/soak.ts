// Usage: npm run soak -- [rounds] [seed]
import { killWhileEditing } from '@test/browser/killWhileEditing';
import { serveSite } from '@test/browser/serveSite';
import { seededRandom } from '@test/logic/seededRandom';

async function soak(rounds: number, seed: number) {
  console.log(`Killing the browser ${rounds} times, seed ${seed}`);
  const { url } = await serveSite(process.env.E2E_SITE ?? 'dist/web');
  const kept = await killWhileEditing({ url, rounds, random: seededRandom(seed), slackMs: 0 });
  console.log(`Every reopening was sound and kept what it had to, over ${kept} edits.`);
}

void soak(Number(process.argv[2] ?? 100), Number(process.argv[3] ?? Date.now() % 1_000_000));
