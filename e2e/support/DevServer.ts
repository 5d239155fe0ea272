import { randomInt } from 'node:crypto';
import { expect, type APIRequestContext } from '@playwright/test';
import type { Cluster, Source } from '../../src/api';
import { API_URL } from './environment';

interface ArticleInput {
  sourceId: string;
  title: string;
  description?: string;
  publishedAt?: string;
  imageUrl?: string;
}

/** Returns an invented name that no other test uses, so that its articles form their own cluster. */
export function createPlayerName(): string {
  const pickLetter = (letters: string) => letters[randomInt(letters.length)];
  const createSyllable = () => pickLetter('bdfgklmnprtvz') + pickLetter('aeiou');
  const createWord = () =>
    Array.from({ length: 3 }, createSyllable)
      .join('')
      .replace(/^./, letter => letter.toUpperCase());
  return `${createWord()} ${createWord()}vic`;
}

/** A client for the dev server's API and test endpoints. */
export class DevServer {
  constructor(private readonly request: APIRequestContext) {}

  /** Returns the JSON body, and fails the test on an error status. */
  async sendRequest(
    method: string,
    path: string,
    { data, token }: { data?: object; token?: string } = {},
  ) {
    const headers = token ? { Authorization: `Bearer ${token}` } : undefined;
    const response = await this.request.fetch(API_URL + path, { method, data, headers });
    await expect(response).toBeOK();
    return JSON.parse((await response.text()) || 'null');
  }

  async listSources(language = 'en'): Promise<Source[]> {
    const { items } = await this.sendRequest('GET', '/v1/sources');
    return items.filter((source: Source) => source.language === language);
  }

  async runJob(name: 'poll' | 'rescore' | 'notify'): Promise<void> {
    await this.sendRequest('POST', `/dev/jobs/${name}`);
  }

  /** Adds the articles to their publishers' feeds, then polls the feeds. */
  async publishArticles(articles: ArticleInput[]): Promise<void> {
    for (const article of articles) {
      await this.sendRequest('POST', '/dev/articles', { data: article });
    }
    await this.runJob('poll');
  }

  /** Publishes one article per source about a new player's move to `club`. */
  async publishDeal({ club = 'Arsenal', sourceCount = 3 } = {}) {
    const playerName = createPlayerName();
    const titles = [
      `${club} agree deal to sign ${playerName}`,
      `${club} reach agreement to sign winger ${playerName}`,
      `${playerName} set to join ${club} after fee agreed`,
      `Transfer news: ${club} agree terms with ${playerName}`,
      `${club} agree fee for ${playerName} transfer`,
    ];
    const sources = (await this.listSources()).slice(0, sourceCount);
    await this.publishArticles(
      sources.map((source, index) => ({
        sourceId: source.id,
        title: titles[index % titles.length],
      })),
    );
    return { playerName, sources, cluster: await this.findCluster(playerName) };
  }

  async findCluster(searchText: string): Promise<Cluster> {
    const { items } = await this.sendRequest(
      'GET',
      `/v1/clusters?q=${encodeURIComponent(searchText)}`,
    );
    expect(items, `clusters that match "${searchText}"`).toHaveLength(1);
    return items[0];
  }

  /** Returns the newest sign-in e-mail sent to `address`. */
  async readMail(address: string): Promise<{ code: string; link: string }> {
    return this.sendRequest('GET', `/dev/mail?to=${encodeURIComponent(address)}`);
  }
}
