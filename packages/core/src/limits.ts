export const limits = {
  jsonBodyBytes: 100 * 1024,
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 50_000_000,
  importFileBytes: 10 * 1024 * 1024,
  photosPerQuote: 10,
  itemsPerQuote: 50,
  quotesPerOrder: 20,
  activeOrdersPerCustomer: 100,
  amountOre: 10_000_000,
  sessionHours: 20,
  pickupNoticeHours: 2,
} as const;
