import { render } from '@testing-library/react-native';

import { DatePicker } from '../../../../dev/mobile/fakes/DatePicker';
import { UiProvider } from '../components';
import { ServicesContext } from '../services';

/** Renders `element` in Uzbek with the providers of the component kit, and no account. */
export async function renderComponent(element) {
  const services = {
    clock: { getTime: () => new Date(2027, 0, 11, 10).getTime() },
    crashReporter: { recordError: jest.fn() },
    haptics: { notifySuccess: jest.fn(), notifyError: jest.fn() },
    links: { openAppSettings: jest.fn() },
    DatePicker,
  };
  await render(
    <ServicesContext value={services}>
      <UiProvider>{element}</UiProvider>
    </ServicesContext>,
  );
  return { services };
}
