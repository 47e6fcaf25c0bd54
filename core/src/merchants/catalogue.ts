import type { Purpose } from '../purposes/purposes';

/** A merchant as `GET /merchants` lists it. */
export interface CatalogueMerchant {
  id: string;
  name: string;
  /** The name of the default category that its transactions are suggested for. */
  category: string | null;
  purpose: Purpose | null;
  logoUrl: string | null;
}

export interface CatalogueReply {
  merchants: CatalogueMerchant[];
}

/** The marks that one icon set gave under one licence. */
export interface ArtworkCredit {
  title: string;
  author: string;
  url: string;
  licence: string;
  licenceUrl: string;
  merchantNames: string[];
}

/** Open data or type that the catalogue is made with. */
export interface SourceCredit extends Omit<ArtworkCredit, 'merchantNames'> {
  gives: string;
}

export interface CreditsReply {
  credits: ArtworkCredit[];
  sources: SourceCredit[];
}

export function logoPathOf(catalogueId: string): string {
  return `/logos/${catalogueId}`;
}
