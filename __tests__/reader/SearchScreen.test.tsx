import { screen, userEvent } from '@testing-library/react-native';
import { createInMemoryApi } from '../../dev/inMemoryApi';
import { buildCluster } from '../../dev/inMemoryApi/builders';
import { sampleSources } from '../../dev/inMemoryApi/sampleCatalog';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { useRecentSearchesStore } from '../../src/store/recentSearchesStore';
import { renderApp } from '../support/render';
import { pressButton } from '../support/interactions';

const HEADLINE = 'Napoli sign a striker';
const { addSearch } = useRecentSearchesStore.getState();
const getRecentSearches = () => useRecentSearchesStore.getState().searches;

async function renderSearch(searchText = '') {
  const api = createInMemoryApi();
  api.news.clusters = [buildCluster({ title: HEADLINE })];
  await renderApp({ api, route: { name: 'Search' } });
  await userEvent.paste(screen.getByRole('searchbox'), searchText);
}

describe('SearchScreen', () => {
  it('lists matching topics and clusters without a submit', async () => {
    await renderSearch('napo');

    expect(await screen.findByRole('button', { name: 'Napoli, Serie A' })).toBeVisible();
    expect(await screen.findByText(HEADLINE)).toBeVisible();
  });

  it('names the search text when nothing matches', async () => {
    await renderSearch('zzz');

    expect(await screen.findByText('No results for “zzz”')).toBeVisible();
  });

  it("hides a blocked source's cluster", async () => {
    usePreferencesStore.getState().setSourceBlocked(sampleSources.touchline, true);

    await renderSearch('striker');

    expect(await screen.findByText('Every story here is hidden')).toBeVisible();
  });

  it('records a search when a result is opened', async () => {
    await renderSearch('napo');

    await pressButton('Napoli, Serie A');

    expect(getRecentSearches()).toEqual(['napo']);
  });

  it('does not record a cancelled search', async () => {
    await renderSearch('napo');
    await screen.findByText(HEADLINE);

    await pressButton('Cancel');

    expect(getRecentSearches()).toEqual([]);
  });

  it('repeats a recent search', async () => {
    addSearch('striker');
    await renderSearch();

    await pressButton('striker');

    expect(await screen.findByText(HEADLINE)).toBeVisible();
  });

  it.each([
    ['Remove napoli', ['striker']],
    ['Clear recent searches', []],
  ])('deletes recent searches on "%s"', async (label, expected) => {
    ['napoli', 'striker'].forEach(addSearch);
    await renderSearch();

    await pressButton(label);

    expect(getRecentSearches()).toEqual(expected);
  });
});

describe('addSearch', () => {
  it('replaces a search that differs only in case, accents and spaces', () => {
    ['Kylian Mbappé', 'spurs', ' kylian  mbappe '].forEach(addSearch);

    expect(getRecentSearches()).toEqual(['kylian mbappe', 'spurs']);
  });

  it('keeps the eight newest searches', () => {
    [...'abcdefghi'].forEach(addSearch);

    expect(getRecentSearches()).toEqual([...'ihgfedcb']);
  });

  it('ignores blank text', () => {
    addSearch('  ');

    expect(getRecentSearches()).toEqual([]);
  });
});
