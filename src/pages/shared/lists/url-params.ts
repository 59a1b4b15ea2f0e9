import { computed, inject, untracked, type Signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { ActivatedRoute, Router } from '@angular/router';

export interface UrlParams {
  get(name: string): string | undefined;
  /** Null removes a parameter. The change replaces the history entry, so that Back leaves the screen. */
  set(values: Record<string, string | null>, others?: 'merge' | 'replace'): void;
}

export function pathOf(url: string): string | undefined {
  return url.split(/[?#]/)[0];
}

export function injectUrlParams(): UrlParams {
  const router = inject(Router);
  const route = inject(ActivatedRoute);
  const params = toSignal(route.queryParamMap);
  return {
    get: (name) => params()?.get(name) ?? undefined,
    set(values, others = 'merge'): void {
      const address = router.parseUrl(untracked(router.currentNavigation)?.extractedUrl.toString() ?? router.url);
      // A search that was still being typed must not follow the person to the next screen, or call them back.
      const ownPath = `/${route.snapshot.pathFromRoot.flatMap(({ url }) => url).join('/')}`;
      if (pathOf(address.toString()) !== ownPath) return;
      const merged = { ...(others === 'merge' ? address.queryParams : {}), ...values };
      address.queryParams = Object.fromEntries(Object.entries(merged).filter(([, value]) => value !== null));
      void untracked(() => router.navigateByUrl(address, { replaceUrl: true }));
    },
  };
}

export type UrlParam = Signal<string | undefined> & { set(value: string | null | undefined): void };

/** One parameter of the address, as a signal that can be set. Setting it returns a list to its first page. */
export function urlParam(name: string): UrlParam {
  const params = injectUrlParams();
  return Object.assign(
    computed(() => params.get(name)),
    { set: (value: string | null | undefined) => params.set({ page: null, [name]: value || null }) },
  );
}
