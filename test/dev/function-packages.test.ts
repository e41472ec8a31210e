import { expect, test } from 'vitest';

import devPackage from '../../dev/functions/package.json';
import deployedPackage from '../../functions/package.json';
import rootPackage from '../../package.json';

test.each([deployedPackage, devPackage])(
  '$name pins the SDK versions that the tests run',
  ({ dependencies }) => {
    expect(rootPackage.dependencies).toMatchObject(dependencies);
  },
);
