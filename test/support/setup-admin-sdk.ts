import { ADMIN_SDK_ENVIRONMENT } from '@dev/stack/environment';

Object.assign(process.env, ADMIN_SDK_ENVIRONMENT);
