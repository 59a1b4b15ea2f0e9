import { inject } from '@angular/core';
import { Router, type CanActivateFn, type CanMatchFn, type UrlTree } from '@angular/router';
import { needsCollege } from '../../../config/server';
import { Session } from '../../../services/accounts/session';

const NOT_WORTH_RETURNING_TO = /^\/(home|sign-in|sign-on|two-step|change-password|set-password|setup|reset)?([?#]|$)/;

/** True if the shell may be shown. Otherwise the screen that comes first, which then goes on to `wanted`. */
export function wayIn(session: Session, router: Router, wanted: string): true | UrlTree {
  if (session.user() && !session.restricted()) return true;
  // After a sign-out the next person may be someone else, who should not land on the last one's page.
  const returns = session.endedBecause() !== 'signed-out' && !NOT_WORTH_RETURNING_TO.test(wanted);
  const demand = session.mustChangePassword() ? '/change-password' : '/two-step';
  return router.createUrlTree([session.user() ? demand : '/sign-in'], {
    queryParams: returns ? { next: wanted } : {},
  });
}

export const mayEnterShell: CanMatchFn = () => {
  const router = inject(Router);
  return wayIn(inject(Session), router, router.currentNavigation()?.extractedUrl.toString() ?? '/');
};

export const hasCollege: CanActivateFn = () => !needsCollege() || inject(Router).parseUrl('/college');

export const isSignedIn: CanActivateFn = () => inject(Session).user() !== null || inject(Router).parseUrl('/sign-in');

export const isSignedOut: CanActivateFn = ({ queryParamMap }) =>
  inject(Session).user() === null || inject(Router).parseUrl(queryParamMap.get('next') ?? '/home');
