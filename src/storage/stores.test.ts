import { TestBed } from '@angular/core/testing';
import { expect, test, vi } from 'vitest';
import { Stores } from './stores';

const create = vi.hoisted(() => vi.fn());
vi.mock('@ionic/storage', () => ({
  Storage: class {
    create = create;
  },
}));

test('a store that failed to open is tried again, and then kept', async () => {
  Object.defineProperty(navigator, 'storage', { value: { persist() {} }, configurable: true });
  create.mockRejectedValueOnce(new TypeError('Failed to fetch')).mockImplementation(async () => ({}));
  const stores = TestBed.inject(Stores);

  await expect(stores.open('campus.1', 'outbox')).rejects.toThrow('Failed to fetch');
  expect(await stores.open('campus.1', 'outbox')).toBe(await stores.open('campus.1', 'outbox'));
});
