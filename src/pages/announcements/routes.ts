import type { Routes } from '@angular/router';

export const announcementsRoutes: Routes = [];
