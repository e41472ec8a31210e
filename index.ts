import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from '@/app';
import { parseFirebaseSettings } from '@/lib/firebase-settings';

registerRootComponent(createApp(parseFirebaseSettings(Constants.expoConfig?.extra)));
