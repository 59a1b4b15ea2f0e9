import { InjectionToken, type Type } from '@angular/core';

/** Shown at the end of every page's header, such as search and the notifications bell. */
export const HEADER_TOOLS = new InjectionToken<readonly Type<unknown>[]>('HEADER_TOOLS');
