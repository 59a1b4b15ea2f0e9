import { TestBed } from '@angular/core/testing';
import { Router } from '@angular/router';
import { expect, test, vi } from 'vitest';
import { signOnApi } from '#models/accounts/sign-on.api';
import { Api } from '../../data/api';
import { AppState } from '../../providers/app-state';
import { SystemBrowser } from '../../providers/system-browser';
import { SignOn } from './sign-on';

test('a phone visits the provider in the system browser, keeps the flow, and takes only its own link back', async () => {
  const api = { call: vi.fn(async () => ({ url: 'https://id.college.test/auth', flow: 'secret' })) };
  const browser = { isOffered: true, open: vi.fn(), close: vi.fn() };
  const router = { navigateByUrl: vi.fn() };
  let openByLink;
  TestBed.configureTestingModule({
    providers: [
      { provide: Api, useValue: api },
      { provide: SystemBrowser, useValue: browser },
      { provide: Router, useValue: router },
      { provide: AppState, useValue: { whenOpenedByLink: (listener) => (openByLink = listener) } },
    ],
  });
  const signOn = TestBed.inject(SignOn);

  await signOn.leaveToSignIn('/results');
  expect(api.call).toHaveBeenCalledWith(signOnApi.start, { phone: true });
  expect(browser.open).toHaveBeenCalledWith('https://id.college.test/auth');

  openByLink('campusportal://elsewhere?code=1');
  openByLink('campusportal://sign-on?code=1&state=phone.2');
  expect(router.navigateByUrl.mock.calls).toEqual([['/sign-on?code=1&state=phone.2']]);
  expect(signOn.handBack('code=1&state=phone.2')).toBeUndefined();
  expect([signOn.takeVisit(), signOn.takeVisit()]).toEqual([
    { purpose: 'sign-in', flow: 'secret', next: '/results' },
    null,
  ]);
});
