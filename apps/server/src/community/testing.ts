import { applyMarkEdit, blankMark, type Mark } from '@twinpicks/core';
import { changeLibrary } from '../library/change-library';
import { writeMarks } from '../library/mark-rows';
import type { TestServer, TestUser } from '../testing/test-server';

export const signUpMany = (server: TestServer, count: number): Promise<TestUser[]> =>
  Promise.all(Array.from({ length: count }, () => server.signUp()));

/** The first person gives the first rating, and so on. Stored directly, past the routes' checks. */
export async function storeRatings(
  { services, clock }: TestServer,
  people: TestUser[],
  titleId: string,
  ratings: number[],
  fields: Partial<Mark> = {},
): Promise<void> {
  const at = clock.now().toISOString();
  for (const [index, rating] of ratings.entries()) {
    const mark = applyMarkEdit(blankMark(titleId), {
      state: 'watched',
      rating,
      source: 'swipe',
      at,
    });
    await changeLibrary(services.db, people[index]!.id, writer =>
      writeMarks(writer, [{ ...mark, ...fields }]),
    );
  }
}
