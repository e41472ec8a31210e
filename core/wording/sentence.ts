export interface Sentence {
  text: string;
  /** The part of `text` to set in bold. */
  emphasis?: string;
}
