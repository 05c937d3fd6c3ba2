import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { pollInbox } from './src/features/notifications';
import { readReleaseSettings } from './src/releaseSettings';
import type { Services } from './src/services';
import { createDeviceServices } from './src/services/device';
import { defineBackgroundTask } from './src/services/device/backgroundTask';
import { createPushService } from './src/services/push';
import { createCrashReporter } from './src/services/vendor/crashReporter';
import { createGoogleSignIn } from './src/services/vendor/googleSignIn';

const settings = readReleaseSettings();
const crashReporter = createCrashReporter();
const inboxPoll = defineBackgroundTask('inbox-poll', () => pollInbox(services), crashReporter);

const services: Services = {
  ...createDeviceServices(settings.apiUrl),
  operator: settings.operator,
  googleSignIn: createGoogleSignIn(settings.googleWebClientId),
  crashReporter,
  push: createPushService(inboxPoll),
};

registerRootComponent(() => createElement(App, { services }));
