import { inject, type Type } from '@angular/core';
import type { Route } from '@angular/router';
import type { Who } from '#models/access/who';
import { Session } from '../../../services/accounts/session';

/** A screen inside the shell. For anyone else the address does not exist, so it can have a page for each kind of person. */
export function screen(
  path: string,
  title: string,
  who: Who,
  loadComponent: () => Type<unknown> | Promise<Type<unknown>>,
): Route {
  return { path, title, loadComponent, canMatch: [() => inject(Session).can(who)] };
}
