import { MAX_STATEMENT_BYTES, STATEMENT_TOO_LARGE } from '@cashflow/core/statements/choices';
import JSZip from 'jszip';
import { unpack } from '../../../platform/unzip';
import { tooLarge, unreadable } from './types';

const MAX_FILES = 2_000;
const DAMAGED = 'This zip file is damaged or has a password. Download it again, or unpack it first.';

export interface Zip {
  names: string[];
  /** All that is unpacked from one zip counts towards the limit on a statement's size. */
  unpack(name: string): Promise<Buffer>;
}

/** Listing the files is slow and cannot pause, so their entries in the directory are counted first. */
function checkFileCount(bytes: Buffer): void {
  for (let count = 0, at = 0; (at = bytes.indexOf('PK\x01\x02', at + 1, 'latin1')) > 0; count++) {
    if (count >= MAX_FILES) throw tooLarge(`A zip can hold at most ${MAX_FILES.toLocaleString('en')} files.`);
  }
}

export async function openZip(bytes: Buffer): Promise<Zip> {
  checkFileCount(bytes);
  const zip = await JSZip.loadAsync(bytes).catch(() => Promise.reject(unreadable(DAMAGED)));
  let size = 0;
  return {
    // A Mac adds a hidden twin of each file.
    names: zip
      .filter((name, { dir }) => !dir && !/^__MACOSX\/|\.DS_Store$/.test(name))
      .map(({ name }) => name),
    async unpack(name) {
      const file = zip.file(name);
      if (!file) throw unreadable(DAMAGED);
      const unpacked = await unpack(file, MAX_STATEMENT_BYTES - size, tooLarge(STATEMENT_TOO_LARGE));
      size += unpacked.length;
      return unpacked;
    },
  };
}
