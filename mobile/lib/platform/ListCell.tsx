/** A phone's screen reader and keyboard follow where rows are drawn, so FlashList's own cell will do. */
export const ListCell = undefined;
