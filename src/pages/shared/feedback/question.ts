export interface Question {
  /** With its counts: "Publish 1,204 results to 301 students?" */
  title: string;
  message?: string;
  /** The verb on the confirming button. */
  action: string;
  cancel?: string;
  danger?: boolean;
}
