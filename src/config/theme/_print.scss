// Ionic pins the app to the viewport, which would print as one clipped page.
@media print {
  @page {
    margin: 12mm;
  }

  @page timetable {
    size: landscape;
  }

  body {
    container: none;
  }

  html,
  body,
  ion-app,
  ion-router-outlet,
  .ion-page,
  ion-content {
    position: static !important;
    display: block !important;
    block-size: auto !important;
    max-block-size: none !important;
    overflow: visible !important;
    background: none !important;
    transform: none !important;
    contain: none !important;
  }

  ion-content::part(scroll) {
    position: static;
    overflow: visible;
  }
  ion-content::part(background) {
    display: none;
  }

  .ion-page.ion-page-hidden,
  ion-header,
  ion-toast,
  ion-refresher,
  .button,
  .no-print {
    display: none !important;
  }

  tr,
  .row {
    break-inside: avoid;
  }
}
