import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement, Fragment } from 'react';
import { DevSettings, Platform } from 'react-native';

import { App } from '@yaylov/mobile/src/App';
import type { Services } from '@yaylov/mobile/src/services';
import type * as DeviceModule from '@yaylov/mobile/src/services/device';

import { AccountChooser, googleSignIn } from './AccountChooser';
import type * as BrowserModule from './browser';
import { FAKE_OPERATOR } from './fakes/operator';
import { createFakePushService } from './fakes/push';

const push = createFakePushService();
const apiPort = String(Constants.expoConfig?.extra?.apiPort);

// Each side is loaded on demand: react-native-maps throws when a browser imports it.
function createPlatformServices(): DeviceModule.DeviceServices {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = require('./browser') as typeof BrowserModule;
    window.fakePush = push;
    return createBrowserServices(`http://${window.location.hostname}:${apiPort}`);
  }
  const { createDeviceServices } =
    require('@yaylov/mobile/src/services/device') as typeof DeviceModule;

  DevSettings.addMenuItem('Emit a test push message', () => push.emitTestMessage());
  const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return createDeviceServices(`http://${metroHost}:${apiPort}`);
}

const services: Services = {
  ...createPlatformServices(),
  operator: FAKE_OPERATOR,
  googleSignIn,
  push,
  crashReporter: { recordError: (error) => console.error(error) },
};

registerRootComponent(() =>
  createElement(Fragment, null, createElement(App, { services }), createElement(AccountChooser)),
);
