import { ensureEmulators } from '@dev/stack/emulators';

export default function setUpEmulators(project) {
  return ensureEmulators(project.getProvidedContext().emulatorNames);
}
