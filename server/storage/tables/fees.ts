export interface FeesTables {}
