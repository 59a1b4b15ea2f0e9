import { Component, computed, inject } from '@angular/core';
import { TOPIC_DETAILS, TOPICS, type Topic } from '#models/messages/topics';
import { UserPreferences } from '../../../services/accounts/preferences';
import { Push } from '../../../services/messages/push';
import { Session } from '../../../services/accounts/session';
import { Feedback } from '../../shared/feedback/feedback';
import { PushHint } from '../../shared/messages/push-hint';

@Component({
  selector: 'app-notifications-section',
  imports: [PushHint],
  template: `
    <section class="sheet flush">
      <div class="sheet-head"><h2 id="topics-heading">Notifications</h2></div>
      <div class="stack snug" style="padding: 16px">
        <app-push-hint />
        <p class="soft">Choose what is pushed to your devices. The list in the app always has everything.</p>
        <div role="group" aria-labelledby="topics-heading">
          @for (topic of topics(); track topic) {
            <div>
              <label class="check">
                <input
                  #box
                  type="checkbox"
                  [checked]="chosen().includes(topic)"
                  (change)="choose(topic, box.checked)"
                />
                {{ details[topic].label }}
              </label>
            </div>
          }
        </div>
      </div>
    </section>
  `,
})
export class NotificationsSection {
  private readonly preferences = inject(UserPreferences);
  private readonly feedback = inject(Feedback);
  private readonly session = inject(Session);
  protected readonly details = TOPIC_DETAILS;
  protected readonly topics = computed(() => TOPICS.filter((topic) => this.session.can(TOPIC_DETAILS[topic])));
  protected readonly chosen = computed(() => this.preferences.current().topics);

  constructor() {
    // The permission may have been changed in the device's own settings.
    void inject(Push).register();
  }

  protected choose(topic: Topic, wanted: boolean): void {
    const others = this.chosen().filter((name) => name !== topic);
    void this.feedback.run(() => this.preferences.change({ topics: wanted ? [...others, topic] : others }));
  }
}
