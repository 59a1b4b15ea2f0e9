<app-page back="/programmes" [heading]="programme.data()?.name ?? 'Programme'" [actions]="actions()">
  <app-state [of]="programme" />
  @if (version(); as version) {
    @if (versions().length > 1) {
      <app-field
        class="narrow"
        label="Version"
        type="select"
        hint="A student follows the version that was in force when they joined."
        [options]="versions()"
        [value]="version.versionId"
        (valueChange)="chosen.set($event)"
      />
    }
    <div class="sheet figures">
      <app-figure label="Credits" [value]="version.credits | decimal" />
      <app-figure label="Lowest GPA" [value]="version.minimumGpa || null | decimal" />
      <app-figure label="Students" [value]="version.studentCount | decimal" />
    </div>
    <div class="columns">
      @for (part of parts(); track $index) {
        <section class="sheet rows">
          <div class="sheet-head">
            <h2>{{ part.name }}</h2>
            <span class="soft">{{ part.rule }}</span>
          </div>
          @for (subject of part.subjects; track subject.id) {
            <div class="row">
              <span class="grow"
                ><span class="soft">{{ subject.code }}</span> {{ subject.title }}</span
              >
              <span class="soft nowrap">{{
                subject.credits === null ? 'Credits unknown' : (subject.credits | counted: 'credit')
              }}</span>
            </div>
          }
        </section>
      }
    </div>
  }
  <app-programme-form (saved)="chosen.set(null)" />
</app-page>
