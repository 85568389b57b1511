import type { Title, User } from '@twinpicks/core';

export function aUser(changes: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'viewer@example.com',
    username: 'viewer',
    region: 'UK',
    services: [],
    timeZone: 'Europe/London',
    notificationsEnabled: true,
    isMember: false,
    memberUntil: null,
    isSample: false,
    hasMarks: true,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...changes,
  };
}

export function aTitle(changes: Partial<Title> = {}): Title {
  return {
    id: 'movie:550',
    mediaType: 'movie',
    name: 'Fight Club',
    year: 1999,
    creators: ['David Fincher'],
    genres: ['Drama'],
    posterUrl: null,
    synopsis: 'An office worker starts a club with one rule.',
    externalIds: {},
    runtimeMinutes: 139,
    pages: null,
    popularity: 1000,
    averageRating: null,
    ...changes,
  };
}
