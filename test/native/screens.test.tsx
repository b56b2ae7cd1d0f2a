import { readdirSync } from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { startUnconfigured } from '@/presentation/shell/startUnconfigured';
import { BREAKING_BAD } from './support/fixtures';
import { renderApp, renderRootComponent } from './support/renderApp';

/** Each path, with text that appears only once the screen has its data. */
const SCREENS = [
  ['/', /^Trending\sthis week$/i],
  ['/search?q=alien', /^1979/],
  ['/browse?person=Michael%20Mann', /1995/],
  [`/title/${BREAKING_BAD}`, 'Included with your Netflix'],
  ['/library', /S2 · E3/],
  ['/library?tab=watchlist', 'Arrival'],
  ['/library?tab=lists', 'Rainy Sundays'],
  ['/library/lists/list', 'Arrival'],
  ['/library/taste', 'Top genres'],
  ['/rate', /^Skip|Haven’t seen/],
  ['/pick', 'Accept'],
  ['/services', 'Netflix'],
  ['/services/netflix', /2008/],
  ['/friends', /The diner scene/],
  ['/friends?tab=people', 'Maya Okafor'],
  ['/friends/friend', 'Rainy Sundays'],
  ['/friends/friend/lists/list', 'Heat'],
  ['/friends/friend/compare', /Only them/],
  ['/friends/friend/together', /both/],
  ['/blocked', /spam_bot/],
  ['/subscriptions', /215.88 USD per year/],
  ['/subscription/plan', 'Start date'],
  ['/settings', '@robin_h'],
  ['/settings/genres', 'Horror'],
  ['/settings/hidden', 'Vertigo'],
  ['/settings/delete', 'Within 30 days'],
  ['/import', /Letterboxd/],
  ['/export', /Letterboxd/],
  ['/paywall', 'Upgrade for $14.99 a year'],
  ['/legal/privacy', 'Who sees it'],
  ['/+not-found', 'Nothing is showing here'],
];

/** Each path, with a button that opens a sheet and text from that sheet. */
const SHEETS = [
  ['/', /^Filters/, /^Hide/],
  [`/title/${BREAKING_BAD}`, 'Add to list', 'Rainy Sundays'],
  [`/title/${BREAKING_BAD}`, 'Recommend', 'Maya Okafor'],
  ['/library', 'Options for Breaking Bad', 'Remove from library'],
  ['/settings', /^Country/, 'Afghanistan'],
];

function convertRouteFileToPattern(file: string) {
  const path = `/${file}`.replace(/\/\([^)]+\)|(\/index)?\.tsx$/g, '') || '/';
  return new RegExp(`^${path.replace('+', '\\+').replace(/\[\w+\]/g, '[^/]+')}(\\?|$)`);
}

const laidOutViews = new WeakSet();

/** Jest computes no layout, and some components render only after their first layout event. */
function fireLayoutEvents() {
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  const views = screen.UNSAFE_root.findAll(
    (view) => typeof view.type === 'string' && view.props.onLayout && !laidOutViews.has(view),
  );
  for (const view of views) {
    laidOutViews.add(view);
    view.props.onLayout({ nativeEvent: { layout }, persist: noop });
  }
}

function expectText(text) {
  return waitFor(() => {
    fireLayoutEvents();
    expect(screen.getAllByText(text)).not.toHaveLength(0);
  });
}

test('SCREENS covers every route file', () => {
  const untestedRoutes = readdirSync('app', { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !/_layout|native-intent/.test(file))
    .filter((file) => !SCREENS.some(([path]) => convertRouteFileToPattern(file).test(path)));
  expect(untestedRoutes).toEqual([]);
});

test.each(SCREENS)('%s renders', async (path, expectedText) => {
  await renderApp(path);
  await expectText(expectedText);
});

test.each(SHEETS)('%s opens the sheet of %s', async (path, buttonName, expectedText) => {
  await renderApp(path);
  fireEvent.press(await screen.findByRole('button', { name: buttonName }));
  await expectText(expectedText);
});

test('sign-in renders without a user', async () => {
  await renderApp('/', { user: null });
  await expectText('Continue with Google');
});

test('onboarding renders without a profile', async () => {
  await renderApp('/', { account: 'none' });
  await expectText('Username');
});

test('a retry notice renders when the profile is unreachable', async () => {
  await renderApp('/', { account: 'unreachable' });
  await expectText('Sign out');
});

test('a build with missing settings names them', async () => {
  startUnconfigured(['FIREBASE_API_KEY']);
  renderRootComponent();
  await expectText('FIREBASE_API_KEY');
});

describe('after a render error', () => {
  const error = new Error('Banner failed to render');
  const Banner = jest.fn();
  const reportCrash = jest.fn();

  beforeEach(async () => {
    // React logs every error that a boundary catches.
    console.error.mockImplementation(() => undefined);
    Banner.mockImplementation(() => {
      throw error;
    });
    await renderApp('/', { ports: { adSlot: { Banner }, reportCrash } });
    await screen.findByText('Something went wrong');
    console.error.mockClear();
  });

  test('the error is reported', () => {
    expect(reportCrash).toHaveBeenCalledWith(error);
  });

  test('"Try again" restores the app', async () => {
    Banner.mockImplementation(() => null);
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await expectText('Top Rated');
  });
});
