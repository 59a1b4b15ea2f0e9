<app-page heading="Am I on track?">
  <app-state [of]="track" />
  @if (track.data(); as track) {
    @if (verdict(); as verdict) {
      <section
        class="sheet flush answer"
        aria-labelledby="answer"
        [style.--tone]="'var(--' + (verdict.urgency ?? 'good') + ')'"
      >
        <header>
          <h2 id="answer" class="serif">{{ verdict.answer }}</h2>
          <p>{{ verdict.because }}</p>
        </header>
        @if (steps().length > 0) {
          <ol class="rows" aria-label="Next steps">
            @for (step of steps(); track step.text) {
              <li>
                <a class="row step" [class]="step.urgency" [routerLink]="step.path" [queryParams]="step.queryParams">
                  <ion-icon class="mark" aria-hidden="true" [icon]="icons[step.area]" />
                  <span class="words">
                    @if (step.urgency !== 'info') {
                      <span class="eyebrow">{{ step.urgency === 'bad' ? 'Now' : 'Soon' }}</span>
                    }
                    <span class="text">{{ step.text }}</span>
                    @if (step.detail) {
                      <span class="soft small">{{ step.detail }}</span>
                    }
                  </span>
                  <ion-icon class="onward" aria-hidden="true" [icon]="onward" />
                </a>
              </li>
            }
          </ol>
        }
      </section>
    }

    <app-track-figures [track]="track" />

    @if (track.courses.length > 0) {
      <section class="sheet rows" aria-labelledby="courses">
        <div class="sheet-head"><h2 id="courses">Course by course</h2></div>
        @for (course of track.courses; track course.id) {
          <app-course-track
            [course]="course"
            [choosesGrade]="true"
            [threshold]="track.attendance?.threshold"
            [link]="'/courses/' + course.id"
          />
        }
      </section>
    }

    <div class="columns">
      @if (track.degree; as degree) {
        <section class="sheet flush" aria-labelledby="degree">
          <div class="sheet-head">
            <h2 id="degree">{{ degree.name }}</h2>
            <a class="button" routerLink="/degree">What remains</a>
          </div>
          <app-credit-bar
            [earned]="degree.creditsEarned"
            [hoped]="degree.creditsUnderWay"
            [remaining]="degree.remainingThen"
          />
        </section>
      }
      <app-guardian-links />
    </div>
  }
</app-page>
