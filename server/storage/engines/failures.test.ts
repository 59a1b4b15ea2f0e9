import { expect, test } from 'vitest';
import { storageFailure } from './failures';

test.each(['SQLITE_FULL', '53100', 'ENOSPC', 'EDQUOT', 'EFBIG'])('%s means that storage is full', (code) => {
  expect(storageFailure(Object.assign(new Error(), { code }))).toBe('full');
});
