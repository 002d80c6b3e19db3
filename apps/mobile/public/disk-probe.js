// Answers whether SQLite can keep a file in this browser, which only a worker can find out.
async function probe() {
  const folder = await navigator.storage.getDirectory();
  const name = `probe-${crypto.randomUUID()}`;
  try {
    const file = await folder.getFileHandle(name, { create: true });
    const handle = await file.createSyncAccessHandle();
    // Before Safari 16.4 and Chrome 108 this is a promise, which SQLite cannot wait for.
    const works = handle.getSize() === 0;
    await handle.close();
    return works;
  } finally {
    await folder.removeEntry(name);
  }
}

probe().then(
  (works) => globalThis.postMessage(works),
  () => globalThis.postMessage(false),
);
