import type { Browser } from '@playwright/test';
import { setTimeout as delay } from 'node:timers/promises';
import pidusage from 'pidusage';

const SAMPLE_INTERVAL_MS = 20;

async function listProcessIds(browser: Browser): Promise<number[]> {
  const client = await browser.newBrowserCDPSession();
  const { processInfo } = await client.send('SystemInfo.getProcessInfo');
  await client.detach();
  return processInfo.map(({ id }) => id);
}

async function sumResidentBytes(processIds: number[]): Promise<number> {
  const usages = Object.values(await pidusage(processIds));
  // The entry of a process that has exited is null.
  return usages.reduce((total, usage) => total + (usage?.memory ?? 0), 0);
}

/** Covers every Chromium process, so workers and the software GPU count. */
export async function getResidentByteCount(browser: Browser): Promise<number> {
  return sumResidentBytes(await listProcessIds(browser));
}

/** Runs `action`, and returns its result with the largest rise in resident memory. */
export async function measurePeakMemory<Result>(
  browser: Browser,
  action: () => Promise<Result>,
) {
  const processIds = await listProcessIds(browser);
  const baselineByteCount = await sumResidentBytes(processIds);
  let peakByteCount = baselineByteCount;
  let isRunning = true;

  async function sampleMemory() {
    while (isRunning) {
      peakByteCount = Math.max(
        peakByteCount,
        await sumResidentBytes(processIds),
      );
      await delay(SAMPLE_INTERVAL_MS);
    }
  }

  const [result] = await Promise.all([
    action().finally(() => {
      isRunning = false;
    }),
    sampleMemory(),
  ]);
  return { result, addedByteCount: peakByteCount - baselineByteCount };
}
