/**
 * What the synced rows hold and mean. Raise it in a release that adds a field or a kind, or changes what counts.
 * An app and a server sync only when theirs are equal. Cashflow 0.1.0 names none, and is version 1.
 */
export const DATA_VERSION = 2;

/** The app sends its data version in this header. Scripts need not. */
export const DATA_VERSION_HEADER = 'cashflow-data-version';

/** The last restore that a device knows of, or "never". The server refuses its sync if there was another since. */
export const RESTORED_AT_HEADER = 'cashflow-restored-at';
