import type {Account} from './ApiDriver';
import {test as base} from './fixtures';

interface Fixtures {
  artist: Account;
  /** A theme post by `artist`. */
  drawing: {id: string; title: string};
  member: Account;
}

/** Tests in a community that holds only the fixtures they request. */
export const test = base.extend<Fixtures>({
  isSeeded: false,
  artist: async ({api}, provideFixture) =>
    provideFixture(await api.createMember('moss_ink')),
  drawing: async ({api, artist}, provideFixture) =>
    provideFixture(await api.postDrawing(artist, {title: 'After the rain'})),
  member: async ({api}, provideFixture) =>
    provideFixture(await api.createMember('bluewash')),
});

export {expect} from './fixtures';
