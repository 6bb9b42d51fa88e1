import { unzipSync } from 'fflate';

/**
 * Starts to store `project`, and resolves once SQLite's worker is stalled for
 * ever with only part of the commit in the database file.
 */
export async function stallDuringCommit(page, project) {
  const worker = page.workers().find(each => each.url().includes('sqlite'));
  await worker.evaluate(() => {
    const { prototype } = FileSystemSyncAccessHandle;
    const { write } = prototype;
    let isCommitting = false;
    let writtenPageCount = 0;
    prototype.write = function (bytes, options) {
      // The pool puts a 4096-byte header before the database's first page.
      const text = String.fromCharCode(...bytes.subarray(0, 15));
      isCommitting ||= options.at === 4096 && text === 'SQLite format 3';
      if (isCommitting && writtenPageCount++ === 3) {
        console.log('Commit stalled');
        for (;;);
      }
      return write.call(this, bytes, options);
    };
  });
  await Promise.all([
    page.waitForEvent('console', event => event.text() === 'Commit stalled'),
    page.evaluate(stored => void window.services.projects.put(stored), project),
  ]);
}

/** Unzips `archive` into the origin's private file system. */
export async function restoreOriginFiles(page, archive) {
  await page.route('/empty', route =>
    route.fulfill({ contentType: 'text/html' }),
  );
  await page.goto('/empty');
  const entries = Object.entries(unzipSync(archive)).map(([path, bytes]) => [
    path,
    Buffer.from(bytes).toString('base64'),
  ]);
  await page.evaluate(async files => {
    for (const [path, base64] of files) {
      const names = path.split('/');
      let directory = await navigator.storage.getDirectory();
      for (const name of names.slice(0, -1)) {
        directory = await directory.getDirectoryHandle(name, { create: true });
      }
      const file = await directory.getFileHandle(names.at(-1), {
        create: true,
      });
      const stream = await file.createWritable();
      await stream.write(
        Uint8Array.from(atob(base64), character => character.charCodeAt(0)),
      );
      await stream.close();
    }
  }, entries);
}

/** Leaves the origin no quota, however much it deletes. */
export async function removeStorageQuota(page) {
  const client = await page.context().newCDPSession(page);
  await client.send('Storage.overrideQuotaForOrigin', {
    origin: new URL(page.url()).origin,
    quotaSize: 1,
  });
}
