import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { logoPathOf, type CreditsReply } from '@cashflow/core/merchants/catalogue';
import type { Merchant } from './merchantList';
import { folderState, logosIn, operatorMerchants } from './operatorFolder';
import { AliasIndex, aliasTableOf, type AliasTable } from './recognition/aliasIndex';
import { FirstNames } from './recognition/people';
import type { Knowledge } from './recognition/seller';
import {
  createRecogniser,
  RECOGNISER_VERSION,
  type Recogniser,
  type SampleText,
} from './recognition/recogniser';
import { Regions, type Gazetteer } from './recognition/regions';
import type { LedgerPlace } from './recognition/studyHome';
import { TradeGuesser, type TradeKnowledge } from './recognition/tradeGuesser';

/** `catalogue.json`, which the build writes beside the logos. */
export interface BuiltCatalogue extends CreditsReply {
  /** Where two have the same alias in one country, the earlier one has it. */
  merchants: Merchant[];
  aliasTable: AliasTable;
  gazetteer: Gazetteer;
  /** Sorted, and joined by spaces. */
  firstNames: string;
  /** The commonest English words, likewise. */
  commonWords: string;
  trades: TradeKnowledge;
}

export interface Catalogue {
  /** Changes with anything that could change what a bank text is recognised as. */
  version: string;
  /** False while the operator's list cannot be read, and its merchants are missing. */
  isComplete: boolean;
  merchants: ReadonlyMap<string, Merchant>;
  credits: CreditsReply;
  /** Builds the index of names, for which the first import would otherwise wait. */
  prepare(): void;
  recogniserFor(ledger: LedgerPlace, sample: SampleText[]): Recogniser;
  logoFileOf(merchantId: string): string | undefined;
  logoUrlOf(merchantId: string): string | null;
}

interface Sources {
  builtFolder: string;
  operatorFolder: string;
  warn(message: string): void;
}

function loadCatalogue({ builtFolder, operatorFolder, warn }: Sources): Catalogue {
  const file = readFileSync(path.join(builtFolder, 'catalogue.json'));
  const built: BuiltCatalogue = JSON.parse(file.toString());
  let added: Merchant[] = [];
  let isComplete = true;
  try {
    added = operatorMerchants(built.merchants, operatorFolder);
  } catch (error) {
    isComplete = false;
    warn(`merchants.csv is ignored: ${(error as Error).message}`);
  }
  const own = logosIn(operatorFolder);
  own.refusals.forEach((refusal) => warn(refusal));
  const additions = [RECOGNISER_VERSION, added, [...own.files.keys()].sort()];
  // The operator's come first, where their aliases win over the built-in ones.
  const replaced = new Set(added.map(({ id }) => id));
  const merchants = [...added, ...built.merchants.filter(({ id }) => !replaced.has(id))];
  const byId = new Map(merchants.map((merchant) => [merchant.id, merchant]));
  let knowledge: Knowledge | undefined;
  const indexed = (): Knowledge =>
    (knowledge ??= {
      index: new AliasIndex(merchants, added.length > 0 ? aliasTableOf(merchants) : built.aliasTable),
      regions: new Regions(built.gazetteer),
      commonWords: built.commonWords.split(' '),
      firstNames: new FirstNames(built.firstNames.split(' ')),
      trades: new TradeGuesser(built.trades),
    });
  return {
    version: createHash('sha1').update(file).update(JSON.stringify(additions)).digest('hex'),
    isComplete,
    merchants: byId,
    credits: { credits: built.credits, sources: built.sources },
    prepare: () => void indexed(),
    recogniserFor: (ledger, sample) => createRecogniser(indexed(), ledger, sample),
    logoFileOf(id) {
      const image = byId.get(id)?.image;
      return own.files.get(id) ?? (image && path.join(builtFolder, `${image}.png`));
    },
    logoUrlOf: (id) => (own.files.has(id) || byId.get(id)?.image ? logoPathOf(id) : null),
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
