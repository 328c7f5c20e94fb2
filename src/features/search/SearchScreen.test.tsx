import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { SEARCH_TIMEOUT_MS } from '@/api/searchClient';
import { selectContentVersion } from '@/data/contentVersion';
import { useSettings } from '@/features/preferences/settingsStore';
import type { SearchItem, SearchResults } from '@/quran/searchResults';
import { FONT_FAMILIES } from '@/theme/typography';
import { FIXED_ITEMS } from '@dev/search/searchServer';
import { renderWithProviders } from '@dev/testing/renderWithProviders';

import { SearchScreen } from './SearchScreen';

interface PendingRequest {
  parameters: Record<string, string>;
  respond(results: SearchResults): Promise<void>;
  fail(): Promise<void>;
}

const advanceTime = (durationMs = 500) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders the screen with a server that answers only when the test tells it to. */
async function renderSearch() {
  const { database, services } = await renderWithProviders(<SearchScreen />);
  const { searchIndexVersion } = await selectContentVersion(database);
  const requests: PendingRequest[] = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(
    (url, options) =>
      new Promise((resolve, reject) => {
        const settle = (status: number, body?: object) => {
          resolve({ status, json: async () => body } as Response);
          return advanceTime();
        };
        options?.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
        requests.push({
          parameters: Object.fromEntries(new URL(String(url)).searchParams),
          respond: (results) => settle(200, { ...results, searchIndexVersion }),
          fail: () => settle(500),
        });
      }),
  );
  return { requests, network: services.network, database };
}

async function renderOfflineSearch() {
  const search = await renderSearch();
  search.network.setType('none');
  return search;
}

const getField = () => screen.getByLabelText('Search the Quran');
const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

async function typeQuery(text: string) {
  await fireEvent.changeText(getField(), text);
  await advanceTime();
  await advanceTime();
}

async function pressControl(role: 'button' | 'radio' | 'switch', name: string | RegExp) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

function getFirstResult() {
  const [firstResult] = screen.getAllByRole('button', { name: /, English\. / });
  if (!firstResult) throw new Error('No English result is on the screen');
  return firstResult;
}

async function scrollToEnd() {
  await fireEvent(getFirstResult(), 'endReached');
  await advanceTime();
}

function createResults(...items: Partial<SearchItem>[]): SearchResults {
  const defaults: SearchItem = { ref: '2:1', kind: 'verse', scope: 'en', snippet: '<em>text</em>' };
  return { items: items.map((item) => ({ ...defaults, ...item })), total: items.length };
}

afterEach(() => jest.restoreAllMocks());

describe('before a search', () => {
  test('an example runs with its own scope and mode', async () => {
    await renderOfflineSearch();
    await pressControl('button', 'By sound: alhamdulillah');
    expect(screen.getByRole('switch', { name: 'Phonetic' })).toBeChecked();
    expect(getButton(/^Al-Fatihah 1:2, Arabic/)).toBeOnTheScreen();
  });

  test('one character asks for more and sends no request', async () => {
    const { requests } = await renderSearch();
    await typeQuery('m');
    expect(screen.getByText('Type at least 2 letters or digits.')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test('clearing the field brings the examples back', async () => {
    await renderOfflineSearch();
    await typeQuery('mercy');
    await pressControl('button', 'Clear');
    expect(screen.getByRole('heading', { name: 'Try a search' })).toBeOnTheScreen();
  });
});

describe('requests', () => {
  test('typing sends one normalized query once it pauses', async () => {
    const { requests } = await renderSearch();
    await fireEvent.changeText(getField(), 'Me');
    await advanceTime(100);
    await typeQuery('Mercy ');
    expect(requests).toMatchObject([{ parameters: { q: 'mercy', scope: 'all', limit: '20' } }]);
  });

  test('choosing a scope searches it', async () => {
    const { requests } = await renderSearch();
    await typeQuery('namaz');
    await pressControl('radio', 'Roman Urdu');
    expect(requests.at(-1)?.parameters.scope).toBe('roman');
  });

  test('a pending search says so', async () => {
    await renderSearch();
    await typeQuery('mercy');
    expect(screen.getByText('Searching…')).toBeOnTheScreen();
  });

  test('a slow earlier response does not replace a newer one', async () => {
    const { requests } = await renderSearch();
    await typeQuery('earlier');
    await typeQuery('newer');
    await requests[1]?.respond(createResults({ snippet: 'newer result' }));
    await requests[0]?.respond(createResults({ snippet: 'earlier result' }));
    expect(screen.getByText('newer result')).toBeOnTheScreen();
    expect(screen.queryByText('earlier result')).toBeNull();
  });
});

describe('results', () => {
  async function showResults(results: SearchResults) {
    const { requests } = await renderSearch();
    await typeQuery('query');
    await requests[0]?.respond(results);
  }

  test('show their count, with no offline label', async () => {
    await showResults({ items: FIXED_ITEMS.slice(0, 20), total: 1234 });
    expect(screen.getByText('1,234 results')).toBeOnTheScreen();
    expect(screen.queryByText('Offline results')).toBeNull();
  });

  test('name the corrected spelling', async () => {
    await showResults({ ...createResults({}), correctedQuery: 'mercy' });
    expect(screen.getByText('Showing results for mercy')).toBeOnTheScreen();
  });

  test('show markup in a snippet as text', async () => {
    await showResults(createResults({ snippet: '&lt;b&gt; <em>bold</em>' }));
    expect(screen.getByText('<b> bold')).toBeOnTheScreen();
  });

  test.each([
    ['ar', FONT_FAMILIES.quran],
    ['ur', FONT_FAMILIES.urdu],
  ] as const)('set a snippet of scope %s in its font, right to left', async (scope, fontFamily) => {
    await showResults(createResults({ scope, snippet: 'قل <em>هو</em>' }));
    expect(screen.getByText('قل هو')).toHaveStyle({ fontFamily, textAlign: 'right' });
  });

  test.each<[string, Partial<SearchItem>, string]>([
    ['Roman Urdu in the Urdu translation', { scope: 'roman' }, '/read/ur/2/1'],
    ['Arabic in the default translation', { scope: 'ar' }, '/read/ur/2/1'],
    ['English in the English translation', { scope: 'en' }, '/read/en/2/1'],
    [
      'commentary at its paragraph',
      {
        kind: 'tafseer',
        scope: 'tafseerEn',
        block: { id: 'en:2:1', toVerse: 5, paragraphIndex: 7 },
      },
      '/read/tafseerEn/2/1?paragraph=7',
    ],
  ])('open %s', async (_, item, expectedHref) => {
    const push = jest.spyOn(router, 'push').mockImplementation();
    await showResults(createResults(item));
    await act(() => useSettings.setState({ defaultLanguage: 'ur' }));
    await pressControl('button', /^Al-Baqarah 2:1/);
    expect(push).toHaveBeenCalledWith(expectedHref);
  });
});

describe('offline results', () => {
  test('appear without a request when there is no network', async () => {
    const { requests } = await renderOfflineSearch();
    await typeQuery('elephant');
    expect(screen.getByText('Offline results')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test('appear after the timeout', async () => {
    await renderSearch();
    await typeQuery('elephant');
    await advanceTime(SEARCH_TIMEOUT_MS);
    expect(screen.getByText('Offline results')).toBeOnTheScreen();
  });

  test('give way to the server when the query is submitted again', async () => {
    const { requests } = await renderSearch();
    await typeQuery('elephant');
    await requests[0]?.fail();
    await fireEvent(getField(), 'submitEditing');
    await advanceTime();
    await requests[1]?.respond(createResults({ snippet: 'online result' }));
    expect(screen.getByText('online result')).toBeOnTheScreen();
  });

  test('that fail offer another try', async () => {
    const { database } = await renderOfflineSearch();
    jest.spyOn(database, 'selectAll').mockRejectedValueOnce(new Error('disk I/O error'));
    await typeQuery('elephant');
    await pressControl('button', 'Try again');
    expect(getButton(/^Al-Fil 105:1, English\./)).toBeOnTheScreen();
  });
});

describe('later pages', () => {
  const FIRST_PAGE = { items: FIXED_ITEMS.slice(0, 20), total: FIXED_ITEMS.length };

  test('continue from the end of the list', async () => {
    const { requests } = await renderSearch();
    await typeQuery('mercy');
    await requests[0]?.respond(FIRST_PAGE);
    await scrollToEnd();
    expect(requests.map(({ parameters }) => parameters.offset)).toEqual(['0', '20']);
  });

  test('restart the list offline when the server fails', async () => {
    const { requests } = await renderSearch();
    await typeQuery('mercy');
    await requests[0]?.respond(FIRST_PAGE);
    await scrollToEnd();
    await requests[1]?.fail();
    expect(getFirstResult()).toHaveAccessibleName(/^Al-Baqarah 2:64/);
    expect(screen.queryByText(/stand-in/)).toBeNull();
  });

  test('of offline results do not ask the server', async () => {
    const { requests } = await renderSearch();
    await typeQuery('mercy');
    await requests[0]?.fail();
    await scrollToEnd();
    expect(requests).toHaveLength(1);
  });
});

describe('no matches', () => {
  test('suggests Phonetic, which then finds the verse', async () => {
    await renderOfflineSearch();
    await typeQuery('qulhuwallahuahad');
    expect(screen.getByRole('heading', { name: 'No matches' })).toBeOnTheScreen();
    await pressControl('button', 'Turn on Phonetic');
    expect(getButton(/^Al-Ikhlas 112:1/)).toBeOnTheScreen();
  });
});

describe('a typed reference', () => {
  test.each(['2:255', '٢:٢٥٥', 'baqarah 255'])('%s offers its verse', async (text) => {
    const push = jest.spyOn(router, 'push').mockImplementation();
    await renderOfflineSearch();
    await typeQuery(text);
    await pressControl('button', 'Go to Al-Baqarah 2:255');
    expect(push).toHaveBeenCalledWith('/read/en/2/255');
  });

  test("past the chapter's end gives the verse count", async () => {
    await renderOfflineSearch();
    await typeQuery('2:987');
    expect(screen.getByText('Al-Baqarah has 286 verses')).toBeOnTheScreen();
  });
});
