import type { DeviceState } from '../fakes/deviceState';
import type { FakeDevice } from '../fakes/fakeDevice';
import type { FakePushService } from '../fakes/push';

export interface PreviewOptions {
  apiUrl: string;
  state: Partial<DeviceState>;
}

/** The localStorage key from which the preview reads PreviewOptions at start. */
export const PREVIEW_OPTIONS_KEY = 'previewOptions';

declare global {
  interface Window {
    /** Lets end-to-end tests drive and inspect the fakes. */
    fakeDevice: FakeDevice;
    fakePush: FakePushService;
  }
}
