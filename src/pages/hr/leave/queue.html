<app-list
  #list
  noun="request"
  emptyHeading="Nothing is waiting"
  emptyText="New leave requests appear here, and you are notified of each."
  [route]="api.approvals"
  [filters]="filters()"
  [bulk]="bulk"
  [actions]="rowActionsFor"
  [open]="show"
  [nameOf]="nameOf"
>
  <ng-template appColumn="Name" [of]="list" let-request>{{ request.userName }}</ng-template>
  <ng-template appColumn="Dates" [of]="list" let-request
    ><span [class.nowrap]="!request.fromMidday && !request.toMidday">{{ request | span }}</span></ng-template
  >
  <ng-template appColumn="Leave" [of]="list" let-request>
    {{ request.type | leaveType }}, {{ request.days | counted: 'day' }}
    @if (decided().get(request.id); as status) {
      <app-stamp tone="info">{{ status === 'approved' ? 'Approval' : 'Rejection' }} not sent yet</app-stamp>
    } @else if (request.giveBackFrom) {
      <app-stamp tone="info">Giving back</app-stamp>
    } @else if (request.allowance.some(daysOver)) {
      <app-stamp tone="warn">Over allowance</app-stamp>
    }
  </ng-template>
  <ng-template appColumn="Colleagues" [of]="list" let-request>
    <span [class.warn]="request.alsoAway.length > 0">{{ namesAway(request) }} away</span>
  </ng-template>
  <ng-template appColumn="Classes affected" [of]="list" let-request>{{
    request.classCount > 0 ? (request.classCount | counted: 'class') : 'No classes'
  }}</ng-template>
</app-list>

<app-dialog [heading]="'Leave for ' + shown()?.userName" [(open)]="isOpen">
  @if (shown(); as request) {
    @if (!request.mayDecide) {
      <app-notice tone="info">Another administrator must decide your own request.</app-notice>
    }
    @if (request.giveBackFrom) {
      <app-notice tone="info" heading="They ask to give back {{ givenBack(request) | span }}">
        {{ request.giveBackReason }} If you approve, the classes on those days go back to them.
      </app-notice>
    }
    <dl class="facts">
      <dt>Dates</dt>
      <dd>{{ request | span }} ({{ request.days | counted: 'day' }})</dd>
      <dt>{{ request.type | leaveType }} leave</dt>
      <dd [class.warn]="request.allowance.some(daysOver)">{{ request.allowance.map(describeUse).join('; ') }}</dd>
      <dt>Reason</dt>
      <dd class="prose">{{ request.reason || 'None given' }}</dd>
      <dt>Asked</dt>
      <dd>{{ request.createdAt | relative }}</dd>
    </dl>
    <section class="stack snug">
      <h3>Also away in {{ request.departmentName ?? 'their department' }}</h3>
      @for (absence of request.alsoAway; track absence.id) {
        <div class="cluster between">
          <span
            >{{ absence.userName }} <span class="soft">{{ absence | span }}</span></span
          >
          <app-leave-stamp [status]="absence.status" />
        </div>
      } @empty {
        <p class="soft">{{ request.departmentName ? 'Nobody else on these days.' : 'They are in no department.' }}</p>
      }
    </section>
    @if (request.hallCount > 0) {
      <p>
        They were to invigilate in {{ request.hallCount | counted: 'hall' }}, which will pass to colleagues who are
        free.
      </p>
    }
    <section class="stack snug" [hidden]="!!request.giveBackFrom">
      <h3>Classes affected</h3>
      @if (isOpen() && isOnline() && request.mayDecide && request.classCount > 0 && !request.giveBackFrom) {
        <app-cover-picker [leaveId]="request.id" />
      } @else {
        @for (session of request.classes; track session.id) {
          <p>
            <span class="soft">{{ session.start | day: 'weekday' }}, {{ session.start | time }}</span> ·
            {{ session.code }} {{ session.title }}
          </p>
        } @empty {
          <p class="soft">They teach no class on these days.</p>
        }
        @if (request.classCount > request.classes.length) {
          <p class="soft">And {{ request.classCount - request.classes.length }} more.</p>
        }
      }
    </section>
  }
  <ng-container dialogActions>
    @if (shown(); as request) {
      @for (action of actionsFor(request); track action.label) {
        <app-action-button [action]="action" />
      }
    }
  </ng-container>
</app-dialog>
