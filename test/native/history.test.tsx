import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createDiaryCsv, createZip } from '../history/support/historyFixtures';
import { renderApp } from './support/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a ZIP from the document picker is previewed and imported', async () => {
  const zip = createZip({ 'diary.csv': createDiaryCsv('2021-03-04,Up,2009,u,4,,,2021-03-02') });
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'a.zip', uri: 'file:///cache/a.zip' }] });
  File.mockImplementation(() => ({ size: zip.length, bytes: async () => zip }));
  await renderApp('/import');
  fireEvent.press(await screen.findByRole('button', { name: 'Choose files' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Import 1 title', disabled: false }));
  expect(await screen.findByText('1 title imported to your library.')).toBeOnTheScreen();
});

test('an export is written to the cache directory and shared', async () => {
  const write = jest.fn();
  File.mockImplementation((...segments) => ({ uri: segments.join('/'), create: jest.fn(), write }));
  await renderApp('/export');
  fireEvent.press(await screen.findByRole('button', { name: /^Watchlist/, disabled: false }));
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///cache/houselights-watchlist.csv',
      expect.objectContaining({ mimeType: 'text/csv' }),
    ),
  );
  expect(write).toHaveBeenCalledWith(expect.stringContaining('Arrival,2016'));
});
