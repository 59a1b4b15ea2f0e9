import { Mailer } from '../../providers/messages/mail';
import { perRuntime } from '../engine/runtime';

/** Undefined where mail is not set up. A job that sends mail has one lane, and asks `hasRoomFor` in its `isReady`. */
export const mailerOf = perRuntime(({ settings, clock, onClose }) => {
  if (!settings.mail) return undefined;
  const mailer = new Mailer(settings.mail, () => Date.parse(clock()));
  onClose(() => mailer.close());
  return mailer;
});
