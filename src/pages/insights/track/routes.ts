import type { Routes } from '@angular/router';
import { screen } from '../../shared/layout/screen';

export const trackRoutes: Routes = [
  screen('on-track', 'Am I on track?', ['student'], () => import('./track').then((m) => m.TrackPage)),
];
