// Preloaded into the program. While the file FAULT_FILE holds {call, code, folder}, that call fails with that
// code on the files under that folder. With `after`, it waits until that text has been written to one of them,
// so that a background job cannot meet the fault before the request that it is meant for.
const fs = process.getBuiltinModule('node:fs');

const paths = new Map();
const { openSync, readFileSync } = fs;
fs.openSync = (path, ...rest) => {
  const descriptor = openSync(path, ...rest);
  paths.set(descriptor, String(path));
  return descriptor;
};

const { FAULT_FILE } = process.env;
const written = new Set();

for (const call of ['writeSync', 'fsyncSync']) {
  const real = fs[call];
  fs[call] = (descriptor, ...rest) => {
    const fault = JSON.parse(readFileSync(FAULT_FILE, 'utf8'));
    if (paths.get(descriptor)?.split(/[\\/]/).includes(fault.folder)) {
      const { code, after } = fault;
      if (after && call === 'writeSync' && bytesOf(...rest).includes(after)) written.add(after);
      if (fault.call === call && (!after || written.has(after)))
        throw Object.assign(new Error(code), { code });
    }
    return real(descriptor, ...rest);
  };
}

function bytesOf(view, offset, length) {
  return Buffer.from(view.buffer, view.byteOffset + offset, length);
}
