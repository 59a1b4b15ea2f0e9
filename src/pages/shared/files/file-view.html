@let shown = loaded();

<div class="bar">
  <span class="grow name small">
    <bdi class="strong">{{ file().name }}</bdi>
    <span class="soft nowrap"> · {{ file().sizeBytes | bytes }}</span>
  </span>
  @if (shown && (preview() === 'pdf' || preview() === 'image')) {
    <button
      type="button"
      class="button icon"
      aria-label="Zoom out"
      [disabled]="zoom() <= zoomRange.least"
      (click)="zoomBy(-zoomRange.step, stage)"
    >
      <ion-icon [icon]="icons.remove" aria-hidden="true" />
    </button>
    <button
      type="button"
      class="button icon"
      aria-label="Zoom in"
      [disabled]="zoom() >= zoomRange.most"
      (click)="zoomBy(zoomRange.step, stage)"
    >
      <ion-icon [icon]="icons.add" aria-hidden="true" />
    </button>
  }
  @if (shown && preview() && device.opensAndSaves) {
    <button type="button" class="button icon" aria-label="Save to Documents" (click)="saveToDocuments(shown.bytes)">
      <ion-icon [icon]="icons.keep" aria-hidden="true" />
    </button>
  }
  @if (shown && preview()) {
    <button
      type="button"
      class="button icon"
      [attr.aria-label]="device.hasSheet ? 'Share' : 'Download'"
      (click)="save(shown.bytes)"
    >
      <ion-icon [icon]="icons.save" aria-hidden="true" />
    </button>
  }
</div>

<div #stage class="stage" data-scrolls role="region" tabindex="0" [attr.aria-label]="file().name">
  @if (shown) {
    @switch (preview()) {
      @case ('pdf') {
        <app-pdf-view [file]="shown.bytes" [style.inline-size.%]="100 * zoom()" (failed)="preview.set(undefined)" />
      }
      @case ('image') {
        @if (address()) {
          <img
            [src]="address()"
            [alt]="file().name"
            [style.inline-size.%]="100 * zoom()"
            (error)="preview.set(undefined)"
          />
        }
      }
      @case ('text') {
        <pre dir="auto">{{ shown.text }}</pre>
        @if (shown.isCut) {
          <p class="soft small">Only the beginning is shown. Download the file to read the rest.</p>
        }
      }
      @default {
        <div class="message stack snug">
          <h3>This file opens in another app</h3>
          <p class="soft">It cannot be shown here.</p>
          @if (device.opensAndSaves) {
            <button type="button" class="button primary" (click)="openElsewhere(shown.bytes)">Open</button>
            <button type="button" class="button" (click)="saveToDocuments(shown.bytes)">Save to Documents</button>
          }
          <button type="button" class="button" (click)="save(shown.bytes)">
            <ion-icon [icon]="icons.save" aria-hidden="true" />
            {{ device.opensAndSaves ? 'Share' : device.hasSheet ? 'Share or save' : 'Download' }}
          </button>
        </div>
      }
    }
  } @else if (!content.isLoading() && problem(); as problem) {
    <div class="message stack snug" role="alert">
      <h3>{{ problem.heading }}</h3>
      <p class="soft">{{ problem.text }}</p>
      <button type="button" class="button" (click)="content.reload()">Try again</button>
    </div>
  } @else {
    <div class="message stack snug">
      <app-meter label="Downloading" [value]="progress()" [max]="1" />
      <p class="soft small">Opening…</p>
    </div>
  }
</div>
