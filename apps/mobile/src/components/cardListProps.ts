/** A card takes about 10 ms to mount, so the default batches of 10 interrupt scrolling. */
export const CARD_LIST_PROPS = { maxToRenderPerBatch: 2, windowSize: 7 } as const;
