import type { Routes } from '@angular/router';
import { collegeIsChosen } from '../config/server';
import { hasCollege, isSignedIn, isSignedOut, mayEnterShell } from './accounts/sign-in/guards';
import { SignInPage } from './accounts/sign-in/sign-in';
import { verifyRoutes } from './documents/routes';

export const routes: Routes = [
  // Not lazy, so that the build's budget for the first load covers it.
  { path: 'sign-in', title: 'Sign in', canActivate: [hasCollege, isSignedOut], component: SignInPage },
  {
    path: 'college',
    title: 'Find your college',
    canMatch: [collegeIsChosen],
    canActivate: [isSignedOut],
    loadComponent: () => import('./accounts/sign-in/college').then((m) => m.CollegePage),
  },
  { path: 'setup', title: 'Set up', loadComponent: () => import('./accounts/sign-in/setup').then((m) => m.SetupPage) },
  {
    path: 'reset',
    title: 'Reset password',
    loadComponent: () => import('./accounts/sign-in/reset').then((m) => m.ResetPage),
  },
  {
    path: 'set-password',
    title: 'Choose a password',
    loadComponent: () => import('./accounts/sign-in/set-password').then((m) => m.SetPasswordPage),
  },
  {
    path: 'change-password',
    title: 'Change password',
    canActivate: [isSignedIn],
    loadComponent: () => import('./accounts/sign-in/change-password').then((m) => m.ChangePasswordPage),
  },
  {
    path: 'pay',
    title: 'Pay an invoice',
    loadComponent: () => import('./fees/paying/pay-link').then((m) => m.PayLinkPage),
  },
  {
    path: 'two-step',
    title: 'Two-step codes',
    canActivate: [isSignedIn],
    loadComponent: () => import('./accounts/security/two-step-setup').then((m) => m.TwoStepSetupPage),
  },
  {
    path: 'sign-on',
    title: 'Single sign-on',
    loadComponent: () => import('./accounts/sign-in/sign-on').then((m) => m.SignOnPage),
  },
  {
    path: 'guardian',
    title: 'Guardian’s link',
    loadComponent: () => import('./insights/track/guardian').then((m) => m.GuardianPage),
  },
  ...verifyRoutes,
  {
    path: '',
    canMatch: [mayEnterShell],
    loadChildren: () => import('./signed-in-routes').then((m) => m.signedInRoutes),
  },
];
