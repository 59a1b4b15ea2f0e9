<ion-header class="ion-no-border" role="region" aria-label="Toolbar" [class.ruled]="scrolledPastTitle() && !section()">
  <ion-toolbar>
    <div class="bar">
      @if (backTo(); as address) {
        <ion-back-button text="Back" [defaultHref]="address" [icon]="backIcon" />
      }
      @if (section(); as section) {
        <span class="name serif section">{{ section.heading }}</span>
      } @else if (scrolledPastTitle()) {
        <span class="name serif" aria-hidden="true">{{ name() ?? heading() }}</span>
      } @else {
        <span class="name serif campus">
          @if (!backTo()) {
            <span class="phone-only">{{ institution()?.name }}</span>
          }
        </span>
      }
      @if (lesserActions().length > 0) {
        <app-action-menu [actions]="lesserActions()" />
      }
      @for (tool of tools; track tool) {
        <ng-container *ngComponentOutlet="tool" />
      }
    </div>
  </ion-toolbar>
  @if (section(); as section) {
    <app-section-strip [section]="section" [path]="path" />
  }
</ion-header>

<ion-content [scrollY]="!fill()">
  @if (isTouch && !fill()) {
    <ion-refresher #refresher slot="fixed" (ionRefresh)="refresh(refresher)"><ion-refresher-content /></ion-refresher>
  }
  <div class="column stack" [class.reading]="narrow()" [class.fill]="fill()">
    <div class="masthead" [class.bare]="section() && !subheading()">
      <div class="titles">
        <div class="cluster">
          <h1 #title [class.visually-hidden]="section()">
            @if (heading()) {
              {{ heading() }}
            } @else {
              <span class="visually-hidden">{{ screenName }}</span>&nbsp;
            }
          </h1>
          <ng-content select="[pageStatus]" />
        </div>
        @if (subheading()) {
          <p class="soft">{{ subheading() }}</p>
        }
      </div>
      <div class="actions cluster no-print">
        <ng-content select="[pageActions]" />
        @if (mainActions().length > 0) {
          <app-action-bar [actions]="mainActions()" />
        }
      </div>
    </div>
    @if (!fill()) {
      <app-unsent-work />
    }
    <ng-content />
  </div>
</ion-content>

<div class="foot no-print" role="region" aria-label="Page actions"><ng-content select="[pageFooter]" /></div>
