import { setImmediate as yieldToRequests } from 'node:timers/promises';
import {
  ImportCalendar,
  undoImportedChange,
  type ImportClaim,
  type Mark,
  type MarkChange,
} from '@twinpicks/core';
import partition from 'lodash/partition.js';
import type { Database } from '../../db/database';
import type { ImportedList } from '../../lists/imported-lists';
import { readStep, replaceStep, type SavedMark, type Step, type StepKey } from './steps';

interface LaterStep extends StepKey {
  step: Step;
  calendar: ImportCalendar;
  isChanged: boolean;
}

/** For a change that was stored without its claim: it rests on the mark's state. */
const claimOfState = ({ state, stateAt }: Mark): ImportClaim => ({
  state,
  markedOn: stateAt,
  rating: null,
  ratedOn: null,
  isRatingChosen: false,
  watchedOn: null,
  isPrivate: false,
});

/** The steps of the imports that stay. What they repeated of an undone import passes to them. */
export class LaterSteps {
  private readonly steps: LaterStep[] = [];
  private readonly byTitle = new Map<string, { owner: LaterStep; saved: SavedMark }[]>();

  static async read(
    tx: Database,
    keys: StepKey[],
    timeZone: string,
    now: Date,
  ): Promise<LaterSteps> {
    const later = new LaterSteps();
    for (const key of keys) {
      const step = await readStep(tx, key);
      const calendar = new ImportCalendar(timeZone, new Date(step.at ?? now));
      later.add({ ...key, step, calendar, isChanged: false });
      await yieldToRequests();
    }
    return later;
  }

  private add(owner: LaterStep): void {
    this.steps.push(owner);
    for (const saved of owner.step.marks ?? []) {
      const { titleId } = saved.before;
      this.byTitle.set(titleId, [...(this.byTitle.get(titleId) ?? []), { owner, saved }]);
    }
  }

  /** The mark without the change that was saved at `position`. */
  revert(current: Mark, undone: MarkChange, position: number): Mark {
    const later = this.byTitle.get(current.titleId)?.filter(on => on.owner.position > position);
    const changes = (later ?? []).map(({ owner, saved: { before, after = before, claim } }) => ({
      before,
      after,
      claim: claim ?? claimOfState(after),
      calendar: owner.calendar,
    }));
    const { mark, replayed } = undoImportedChange(current, undone, changes);
    later?.forEach(({ owner, saved }, at) => {
      Object.assign(saved, replayed[at]);
      owner.isChanged = true;
    });
    return mark;
  }

  /** What is left to undo of the list that was saved at `position`. */
  takeOver(undone: ImportedList, position: number): ImportedList {
    let left = undone;
    for (const owner of this.steps.filter(step => step.position > position)) {
      const same = owner.step.lists?.filter(list => list.listId === undone.listId) ?? [];
      if (!same.length) continue;
      const repeated = new Set(same.flatMap(list => list.titleIds ?? []));
      const [passed, rest] = partition(left.addedTitleIds, id => repeated.has(id));
      owner.step.lists!.unshift({ ...left, addedTitleIds: passed, titleIds: passed });
      owner.isChanged = true;
      left = { ...left, addedTitleIds: rest, isNew: false };
    }
    return left;
  }

  async store(tx: Database): Promise<void> {
    for (const { step, isChanged, ...key } of this.steps) {
      if (isChanged) await replaceStep(tx, key, step);
    }
  }
}
