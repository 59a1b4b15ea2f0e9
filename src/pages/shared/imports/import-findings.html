@let it = report();
@if (hasFigures()) {
  <div class="sheet figures">
    <app-figure [label]="it.applied ? 'Added' : 'To add'" [value]="it.created | decimal" />
    <app-figure [label]="it.applied ? 'Updated' : 'To update'" [value]="it.updated | decimal" />
    <app-figure label="Unchanged" [value]="it.unchanged | decimal" />
    <app-figure label="Problems" [tone]="it.problemCount > 0 ? 'bad' : 'neutral'" [value]="it.problemCount | decimal" />
  </div>
}

@if (it.parts; as parts) {
  <div class="sheet scroll-x flush" tabindex="0" role="region" aria-label="Counts by kind of record">
    <table class="table">
      <thead>
        <tr>
          <th scope="col">Record</th>
          <th scope="col" class="number">New</th>
          <th scope="col" class="number">Changed</th>
          <th scope="col" class="number">Same</th>
        </tr>
      </thead>
      <tbody>
        @for (part of parts; track part.name) {
          <tr>
            <th scope="row">{{ part.name }}</th>
            <td class="number">{{ part.created | decimal }}</td>
            <td class="number">{{ part.updated | decimal }}</td>
            <td class="number">{{ part.unchanged | decimal }}</td>
          </tr>
        }
      </tbody>
    </table>
  </div>
}

@if (it.notes.length > 0) {
  <section class="sheet stack snug" aria-label="Notes">
    <h3>Notes</h3>
    <ul>
      @for (note of it.notes; track $index) {
        <li>{{ note }}</li>
      }
    </ul>
  </section>
}

@if (it.problems.length > 0) {
  <app-import-rows heading="Problems" [lines]="it.problems">
    @if (it.problems.length < it.problemCount) {
      The first {{ it.problems.length | decimal }} of {{ it.problemCount | decimal }}.
    }
    These rows {{ it.applied ? 'were' : 'will be' }} left out. Mend them and import the file again.
  </app-import-rows>
}

@if (!it.applied && it.additions?.length) {
  <app-import-rows heading="What will be added" [lines]="it.additions ?? []">
    @if ((it.additions?.length ?? 0) < it.created) {
      The first {{ it.additions?.length | decimal }} of {{ it.created | decimal }}.
    }
  </app-import-rows>
}

@if (it.changes.length > 0) {
  <app-import-rows [heading]="it.applied ? 'What changed' : 'What will change'" [lines]="it.changes">
    @if (it.changes.length < it.updated) {
      The first {{ it.changes.length | decimal }} of {{ it.updated | decimal }}.
    }
  </app-import-rows>
}
