import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { readReleaseSettings } from './src/releaseSettings';
import type { Services } from './src/services';
import { createDeviceServices } from './src/services/device';
import { createCrashReporter } from './src/services/vendor/crashReporter';
import { createGoogleSignIn } from './src/services/vendor/googleSignIn';

const settings = readReleaseSettings();

const services: Services = {
  ...createDeviceServices(settings.apiUrl),
  googleSignIn: createGoogleSignIn(settings.googleWebClientId),
  crashReporter: createCrashReporter(),
};

registerRootComponent(() => createElement(App, { services }));
