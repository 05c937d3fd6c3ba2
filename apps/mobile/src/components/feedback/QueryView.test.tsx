import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '../../testing/renderComponent';
import { QueryView, Text } from '..';

function renderQuery(fields) {
  const query = { data: undefined, error: null, isError: false, fetchStatus: 'idle', ...fields };
  return renderComponent(
    <QueryView query={query} empty={<Text>No rows</Text>}>
      {(rows) => <Text>{rows.join()}</Text>}
    </QueryView>,
  );
}

test('shows a skeleton while loading', async () => {
  await renderQuery({ fetchStatus: 'fetching' });

  expect(screen.getByRole('progressbar', { name: 'Yuklanmoqda' })).toBeOnTheScreen();
});

test('asks for internet while the query is paused', async () => {
  await renderQuery({ fetchStatus: 'paused' });

  expect(screen.getByText('Internet kerak')).toBeOnTheScreen();
});

test('shows the empty state for an empty list', async () => {
  await renderQuery({ data: [] });

  expect(screen.getByText('No rows')).toBeOnTheScreen();
});

test('retries a failed query', async () => {
  const refetch = jest.fn();
  await renderQuery({ isError: true, refetch });

  await userEvent.press(screen.getByRole('button', { name: 'Qayta urinish' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('keeps loaded data after a failed refetch', async () => {
  await renderQuery({ data: ['0042'], isError: true });

  expect(screen.getByText('0042')).toBeOnTheScreen();
});
