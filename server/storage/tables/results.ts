export interface ResultsTables {}
