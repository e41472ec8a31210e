import { ensureEmulators } from '@dev/stack/emulators';

export default function setUpDataEmulators() {
  return ensureEmulators({ hasFunctions: false });
}
