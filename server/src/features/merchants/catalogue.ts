import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { logoPathOf, type CreditsReply } from '@cashflow/core/merchants/catalogue';
import type { Purpose } from '@cashflow/core/purposes/purposes';
import type { Merchant } from './merchantList';
import { folderState, logosIn, withOperatorList } from './operatorFolder';
import { indexAliases } from './recognition/aliasIndex';
import type { Knowledge } from './recognition/readSeller';
import {
  createRecogniser,
  RECOGNISER_VERSION,
  type Recogniser,
  type SampleText,
} from './recognition/recogniser';
import { Regions, type Gazetteer } from './recognition/regions';
import type { LedgerPlace } from './recognition/studyHome';

/** `catalogue.json`, which the build writes beside the logos. */
export interface BuiltCatalogue extends CreditsReply {
  /** Where two have the same alias in one country, the earlier one has it. */
  merchants: Merchant[];
  gazetteer: Gazetteer;
  commonNames: Record<string, Purpose>;
  /** The merchants that have a logo or a tile of initials. */
  imageIds: string[];
}

export interface Catalogue {
  /** Changes with anything that could change what a bank text is recognised as. */
  version: string;
  /** False while the operator's list cannot be read, and its merchants are missing. */
  isComplete: boolean;
  merchants: ReadonlyMap<string, Merchant>;
  logoFiles: ReadonlyMap<string, string>;
  credits: CreditsReply;
  /** Builds the index of names, for which the first import would otherwise wait. */
  prepare(): void;
  recogniserFor(ledger: LedgerPlace, sample: SampleText[]): Recogniser;
  logoUrlOf(merchantId: string): string | null;
}

interface Sources {
  builtFolder: string;
  operatorFolder: string;
  warn(message: string): void;
}

function loadCatalogue({ builtFolder, operatorFolder, warn }: Sources): Catalogue {
  const built: BuiltCatalogue = JSON.parse(readFileSync(path.join(builtFolder, 'catalogue.json'), 'utf8'));
  let { merchants } = built;
  let isComplete = true;
  try {
    merchants = withOperatorList(merchants, operatorFolder);
  } catch (error) {
    isComplete = false;
    warn(`merchants.csv is ignored: ${(error as Error).message}`);
  }
  const own = logosIn(operatorFolder);
  own.refusals.forEach((refusal) => warn(refusal));
  const builtImages = built.imageIds.map((id) => [id, path.join(builtFolder, `${id}.png`)] as const);
  const logoFiles = new Map([...builtImages, ...own.files]);
  const contents = JSON.stringify([RECOGNISER_VERSION, merchants, [...logoFiles.keys()].sort()]);
  let knowledge: Knowledge | undefined;
  const indexed = (): Knowledge =>
    (knowledge ??= {
      index: indexAliases(merchants),
      regions: new Regions(built.gazetteer),
      commonNames: new Map(Object.entries(built.commonNames)),
    });
  return {
    version: createHash('sha1').update(contents).digest('hex'),
    isComplete,
    merchants: new Map(merchants.map((merchant) => [merchant.id, merchant])),
    logoFiles,
    credits: { credits: built.credits, sources: built.sources },
    prepare: () => void indexed(),
    recogniserFor: (ledger, sample) => createRecogniser(indexed(), ledger, sample),
    logoUrlOf: (id) => (logoFiles.has(id) ? logoPathOf(id) : null),
  };
}

const LOOK_AGAIN_MS = 1_000;

/** Gives the present catalogue, so that an operator's changes need no restart. */
export function watchCatalogue(sources: Sources): () => Catalogue {
  let loaded: { state: string; catalogue: Catalogue } | undefined;
  let lookedAt = 0;
  return () => {
    if (loaded && performance.now() - lookedAt < LOOK_AGAIN_MS) return loaded.catalogue;
    lookedAt = performance.now();
    const state = folderState(sources.operatorFolder);
    if (loaded?.state !== state) loaded = { state, catalogue: loadCatalogue(sources) };
    return loaded.catalogue;
  };
}
