import { accountsApi, type Payer } from '#models/fees/accounts.api';
import { peopleApi } from '#models/people/people.api';
import type { PickerSource } from '../forms/picker-source';

/** Someone who has left may still come in to settle a debt, so these are all students, active or not. */
export const PAYERS: PickerSource<Payer> = {
  search: accountsApi.find,
  get: peopleApi.read,
  prompt: 'Name, number or invoice',
  describe: ({ id, name, studentNo, email }) => ({ id, label: name, detail: studentNo ?? email }),
};
