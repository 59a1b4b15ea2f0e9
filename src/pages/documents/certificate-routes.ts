import type { Routes } from '@angular/router';
import { screen } from '../shared/layout/screen';

export const certificateRoutes: Routes = [
  screen('certificates', 'Certificates', ['student', 'records'], () =>
    import('./certificates').then((m) => m.CertificatesPage),
  ),
  screen('certificates/:id', 'Certificate', ['student', 'records'], () =>
    import('./certificate').then((m) => m.CertificatePage),
  ),
];
