// saxen ships no types. These cover the part of its README that the workbook reader uses.
declare module 'saxen' {
  export type GetAttributes = () => Partial<Record<string, string>>;

  export class Parser {
    on(event: 'openTag', listener: (name: string, getAttributes: GetAttributes) => void): this;
    on(event: 'closeTag' | 'text' | 'cdata', listener: (value: string) => void): this;
    /** Reports an attribute or text that the parser skips. */
    on(event: 'warn', listener: (error: Error) => void): this;
    /** Throws if `xml` is malformed. */
    parse(xml: string): void;
  }

  export function decode(text: string): string;
}
