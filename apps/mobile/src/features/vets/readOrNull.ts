import { getErrorReason } from '../../api';

/** Resolves to the response's data, or to null when the server answers `not_found`. */
export async function readOrNull<Data>(request: Promise<{ data: Data }>): Promise<Data | null> {
  try {
    return (await request).data;
  } catch (error) {
    if (getErrorReason(error) === 'not_found') return null;
    throw error;
  }
}
