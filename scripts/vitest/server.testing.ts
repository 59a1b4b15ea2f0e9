import { checkQueriesStrictly } from '../../server/storage/strict';

checkQueriesStrictly();
