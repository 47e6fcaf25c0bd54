// Preloaded into the program. While the file FAULT_FILE holds "CALL CODE FOLDER", such as
// "fsyncSync EIO pg_wal", that call fails with that code on the database's files under that folder.
const fs = process.getBuiltinModule('node:fs');

const paths = new Map();
const { openSync, existsSync, readFileSync } = fs;
fs.openSync = (path, ...rest) => {
  const descriptor = openSync(path, ...rest);
  paths.set(descriptor, String(path));
  return descriptor;
};

for (const call of ['writeSync', 'fsyncSync']) {
  const real = fs[call];
  fs[call] = (descriptor, ...rest) => {
    const { FAULT_FILE } = process.env;
    const [failing, code, folder] = existsSync(FAULT_FILE) ? readFileSync(FAULT_FILE, 'utf8').split(' ') : [];
    if (failing === call && paths.get(descriptor)?.includes(folder)) throw Object.assign(new Error(code), { code });
    return real(descriptor, ...rest);
  };
}
