@let it = course.data();
@let value = form.value();
@let isStarted = !!quiz.data()?.design?.isStarted;
<app-page
  narrow
  [back]="id() ? '/quizzes/' + id() : '/courses/' + courseId()"
  [heading]="id() ? 'Edit quiz' : 'Set a quiz'"
  [subheading]="it && it.code + ' ' + it.title"
>
  <app-state [of]="!id() || isFilled() ? course : assignment.data() ? quiz : assignment" />
  @if (it && isFilled()) {
    <form [appForm]="form" [action]="id() ? 'Save' : 'Set quiz'">
      <div class="sheet stack">
        <app-field name="title" label="Title" />
        <app-text-editor name="brief" label="Instructions" optional [rows]="2" />
        @if (!id()) {
          <app-field
            name="practice"
            type="checkbox"
            label="Practice: it does not count, shows its answers and works offline"
          />
        }
      </div>

      <section class="sheet stack snug">
        <h2>Questions</h2>
        <app-parts-field name="parts" [kept]="kept()" [chosen]="chosen()" [isStarted]="isStarted">
          @if (isStarted) {
            <p class="soft">
              Students have started, so the questions stay. New marks are applied to every attempt; 0 takes a question
              out of the total.
            </p>
          } @else {
            <div class="cluster">
              <button type="button" class="button" (click)="choosing.set(true)">Choose from the bank</button>
              <button type="button" class="button" (click)="writer.open()">Write a question</button>
              <button type="button" class="button" (click)="importing.set(true)">Import into the bank</button>
            </div>
          }
        </app-parts-field>
        <div>
          <app-field name="shuffleQuestions" type="checkbox" label="Shuffle the questions" />
          <app-field name="shuffleChoices" type="checkbox" label="Shuffle the choices" />
        </div>
      </section>

      <section class="sheet stack">
        <h2>Rules</h2>
        <div class="columns fields">
          <app-field name="opensAt" label="Opens" type="instant" optional hint="At once, if left empty." />
          <app-field name="dueAt" type="instant" [label]="value.practice ? 'Due' : 'Closes'" />
        </div>
        @if (!value.practice) {
          <div class="columns fields">
            <app-field name="minutes" label="Time limit in minutes" type="number" optional />
            <app-field name="attempts" label="Attempts" type="number" />
            @if (value.attempts > 1) {
              <app-field name="counts" label="Which attempt counts" type="select" [options]="counting" />
            }
          </div>
          <app-field name="showAnswers" label="Show the right answers" type="select" [options]="showing" />
          <app-field name="gradesHeld" type="checkbox" label="Hold the grades, to release them together" />
        }
        @if (groups().length + units().length > 0) {
          <div class="columns fields">
            @if (groups().length > 0) {
              <app-field name="groupId" label="For" type="select" placeholder="The whole course" [options]="groups()" />
            }
            @if (units().length > 0) {
              <app-field name="unitId" label="Unit" type="select" optional [options]="units()" />
            }
          </div>
        }
        @if (groups().length > 0 && (!value.groupId || value.groupDueTimes.length > 0)) {
          <app-group-times-field name="groupDueTimes" [groups]="it.groups" />
        }
      </section>
    </form>

    <app-dialog wide heading="Choose questions" [(open)]="choosing">
      @if (choosing()) {
        <app-bank-list [courseId]="it.id" [bulk]="bulk" />
      }
    </app-dialog>
    <app-question-form #writer [ownerId]="it.id" (created)="add([$event])" />
    <app-bank-import [courseId]="it.id" [(open)]="importing" />
  }
</app-page>
