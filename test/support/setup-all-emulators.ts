import { ensureEmulators } from '@dev/stack/emulators';

export default function setUpAllEmulators() {
  return ensureEmulators({ hasFunctions: true });
}
