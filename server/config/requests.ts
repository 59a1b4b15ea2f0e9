/** What one request may take of the server. */
export const REQUESTS = {
  /** A body of at most this size is of no concern, and must arrive within this long. */
  smallBodySeconds: 20,
  /** A megabyte of JSON over a very poor connection. */
  jsonBodySeconds: 120,
  /** 25 MB at 7 kB a second. */
  uploadSeconds: 3600,
  /** A transfer may be slow while it moves. Longer than the event stream's heartbeat. */
  silenceSeconds: 120,
  /** JSON is held in memory until it is whole, so only so much of it may be on its way at once. */
  arrivingBytesEach: 8 * 2 ** 20,
  arrivingBytesInAll: 32 * 2 ** 20,
  /** Several times the largest event that Stripe sends about a payment. */
  webhookBytes: 131_072,
  healthSeconds: 3,
  /** Documents and exports that one caller may have waiting. */
  waitingDocuments: 20,
} as const;
