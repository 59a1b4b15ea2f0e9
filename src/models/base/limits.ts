/** Limits that the app checks before sending and the server enforces. */
export const LIMITS = {
  fileBytes: 26_214_400,
  unpackedBytes: 209_715_200,
  importRows: 500_000,
  /** Each weekly class becomes a term's worth of classes, and is compared with every other. */
  timetableRows: 20_000,
  /** A sheet about one paper's candidates, or one month's staff. */
  classRows: 10_000,
  batchRows: 2_000,
  jsonBytes: 1_048_576,
  /** On a route that needs no sign-in. */
  publicJsonBytes: 16_384,
  pageRows: 500,
} as const;
