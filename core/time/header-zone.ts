// A field keeps a name such as "Created (UTC)", although its values are converted to the workspace's zone.

const UTC_NAME = /(?<![a-z])(?:UTC|GMT)(?![a-z])(?: ?[+-][\d:]+)?|utc$/i;
const OTHER_NAME = /(?<=[([ ])(?:[A-Z]{2,4}|[A-Z][a-z]+\/[\w/+-]+)(?=[)\]]|$)/;
const ZONE_SUFFIX = / \[(?:UTC|\w+\/[\w/+-]+)\]$/;

function matchZoneName(text: string): string | undefined {
  return (UTC_NAME.exec(text) ?? OTHER_NAME.exec(text))?.[0];
}

/** The header for an export of the field `name` in `timeZone`. It overrides any zone in `name`. */
export function addZoneSuffix(name: string, timeZone: string): string {
  return matchZoneName(name) === undefined ? name : `${name} [${timeZone}]`;
}

/** The inverse of `addZoneSuffix`. */
export function removeZoneSuffix(headerText: string): string {
  const name = headerText.replace(ZONE_SUFFIX, '');
  return name !== headerText && matchZoneName(name) !== undefined ? name : headerText;
}

/** What may be a zone in a header such as `Created (UTC)`, `paid_at_utc` or `Time (Europe/Berlin)`. */
export function findZoneName(headerText: string): string | undefined {
  const suffix = headerText.slice(removeZoneSuffix(headerText).length);
  return matchZoneName(suffix || headerText);
}
