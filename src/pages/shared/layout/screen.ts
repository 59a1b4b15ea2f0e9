import { inject, type Type } from '@angular/core';
import type { Route } from '@angular/router';
import type { Role } from '#models/access/roles';
import { Session } from '../../../services/accounts/session';

/** A screen inside the shell. For other roles the address does not exist, so two roles can have a page each at it. */
export function screen(
  path: string,
  title: string,
  roles: readonly Role[],
  loadComponent: () => Type<unknown> | Promise<Type<unknown>>,
): Route {
  return {
    path,
    title,
    loadComponent,
    canMatch: [() => roles.some((role) => role === inject(Session).role())],
  };
}
