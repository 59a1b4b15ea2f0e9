import { expect, test } from 'vitest';
import { readSignOnSettings } from '../../config/sign-on';
import { accountFromClaims } from './sign-on-claims';

const TENANT = '0a1b2c3d-0000-4000-8000-123456789abc';
const rulesOf = (OIDC_ISSUER: string, OIDC_DOMAIN?: string) =>
  readSignOnSettings({ OIDC_ISSUER, OIDC_DOMAIN, OIDC_CLIENT_ID: 'id', OIDC_CLIENT_SECRET: 'secret' }).rules;
const claims = { sub: '7', email: 'Kim@College.example', email_verified: true };

test("Google must vouch for both the address and the college's domain", () => {
  const rules = rulesOf('https://accounts.google.com', 'College.example');
  const own = { ...claims, hd: 'college.example' };
  expect(accountFromClaims(rules, own)).toMatchObject({ subject: '7', provenEmail: 'kim@college.example' });
  for (const change of [
    { hd: undefined },
    { hd: 'other.example' },
    { email_verified: false },
    { email_verified: 'true' },
  ])
    expect(accountFromClaims(rules, { ...own, ...change })).toBeUndefined();
});

test('Google admits students whose domain is not that of the staff', () => {
  const rules = rulesOf('https://accounts.google.com', 'college.example, students.college.example');
  const admitted = ['college.example', 'students.college.example', 'alumni.college.example'].map(
    (hd) => accountFromClaims(rules, { ...claims, hd }) !== undefined,
  );
  expect(admitted).toEqual([true, true, false]);
});

test('Entra is pinned to the tenant, known by oid, and never believed about an address', () => {
  const rules = rulesOf(`https://login.microsoftonline.com/${TENANT}/v2.0`, 'college.example');
  expect(accountFromClaims(rules, { ...claims, tid: TENANT, oid: 'object' })).toEqual({
    subject: 'object',
    label: claims.email,
  });
  expect(accountFromClaims(rules, { ...claims, tid: 'another', oid: 'object' })).toBeUndefined();
  expect(accountFromClaims(rules, { ...claims, tid: TENANT })).toBeUndefined();
});

test('any other provider is believed only about verified addresses in the named domain', () => {
  const proven = (domain, change = {}) =>
    accountFromClaims(rulesOf('https://id.college.example', domain), { ...claims, ...change }).provenEmail;
  expect(proven('college.example')).toBe('kim@college.example');
  expect(proven(undefined)).toBeUndefined();
  expect(proven('college.example', { email_verified: undefined })).toBeUndefined();
  expect(proven('college.example', { email: 'kim@notcollege.example' })).toBeUndefined();
  expect(proven('college.example', { email: '\u212Aim@college.example' })).not.toBe('kim@college.example');
});

test('unsafe or partial settings are refused', () => {
  expect(readSignOnSettings({})).toBeUndefined();
  expect(() => readSignOnSettings({ OIDC_ISSUER: 'https://id.college.example' })).toThrow('OIDC_CLIENT_ID');
  expect(() => rulesOf('http://id.college.example')).toThrow('https://');
  expect(() => rulesOf('https://accounts.google.com')).toThrow('OIDC_DOMAIN');
  expect(() => rulesOf('https://login.microsoftonline.com/common/v2.0')).toThrow('tenant');
  expect(() => rulesOf('https://id.college.example/.well-known/openid-configuration')).toThrow('issuer itself');
});
