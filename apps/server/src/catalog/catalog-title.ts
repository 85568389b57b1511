import type { Title } from '@twinpicks/core';

export interface CatalogTitle extends Title {
  altNames: string[];
  /** Set on a title that a user added, which nobody else may see. */
  ownerId: string | null;
}
