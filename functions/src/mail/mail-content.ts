// What a mail says, as plain text. Only `render-mail.ts` turns it into markup.

export type Tone = 'brand' | 'danger' | 'warning' | 'muted';
export const STOP_TOPICS = ['favorites', 'alert', 'loads'] as const;
type StopTopic = (typeof STOP_TOPICS)[number];

export interface Line {
  /** Leads the line, in colour: "+9.4%". */
  highlight?: { text: string; tone: Tone };
  text?: string;
  isMuted?: boolean;
}

export interface Entry {
  label?: string;
  valueText?: string;
  lines: Line[];
}

export interface Section {
  title: string;
  /** Of the screen that it links to, as the app's links have it: `dashboards/{id}`. */
  path: string;
  isWarning?: boolean;
  entries: Entry[];
  /** What the entries cover. */
  notes: string[];
}

export interface MailContent {
  /** The heading, and the start of the subject. */
  title: string;
  sections: Section[];
  notes?: string[];
  /** What the stop link ends. */
  stop: { topic: StopTopic; alertId?: string };
}
