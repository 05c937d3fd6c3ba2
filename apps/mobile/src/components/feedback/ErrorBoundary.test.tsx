import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '../../testing/renderComponent';
import { ErrorBoundary, Text } from '..';

const renderError = new Error('Render failed');

async function renderFailingChild() {
  const Child = jest.fn(() => {
    throw renderError;
  });
  const { services } = await renderComponent(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  return { Child, services };
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => console.error.mockRestore());

test('reports a render error', async () => {
  const { services } = await renderFailingChild();

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(renderError);
});

test('mounts the children again on retry', async () => {
  const { Child } = await renderFailingChild();
  Child.mockImplementation(() => <Text>Recovered</Text>);

  await userEvent.press(screen.getByRole('button', { name: 'Qayta urinish' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
