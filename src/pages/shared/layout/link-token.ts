import { inject, type Signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { ActivatedRoute } from '@angular/router';
import { map } from 'rxjs';

/** The token of a set-up, reset, invitation or pay link. It follows the `#`, so it reaches no server log. */
export function linkToken(): Signal<string | null> {
  const tokens = inject(ActivatedRoute).fragment.pipe(
    map((fragment) => new URLSearchParams(fragment ?? '').get('token')),
  );
  return toSignal(tokens, { initialValue: null });
}
