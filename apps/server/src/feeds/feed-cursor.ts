import { VARIETY_MEMORY } from '@twinpicks/core';
import { z } from 'zod';
import { decodeCursor, encodeCursor } from '../http/paging';

/** A feed is dealt one block of its shelf at a time. The size lets a block's bits fit a cursor. */
export const BLOCK_SIZE = 4000;

const position = z.int32().min(0);
const cursorSchema = z.tuple([position, z.base64url(), z.array(position).max(VARIETY_MEMORY)]);

/**
 * Which of a shelf's titles were dealt. An offset would not do: each mark changes both what is
 * left and, in "For you", its order.
 */
export class FeedCursor {
  /** Every title before this position is dealt or marked. */
  blockStart: number;
  /** The positions of the last few cards. */
  recent: number[];
  private readonly dealt = Buffer.alloc(BLOCK_SIZE / 8);

  constructor(text: string | undefined) {
    const [blockStart, dealt, recent] = decodeCursor(cursorSchema, text) ?? [0, '', []];
    this.blockStart = blockStart;
    this.recent = recent;
    this.dealt.write(dealt, 'base64url');
  }

  isDealt(at: number): boolean {
    const bit = at - this.blockStart;
    return (this.dealt[bit >> 3]! & (1 << (bit & 7))) !== 0;
  }

  deal(at: number): void {
    const bit = at - this.blockStart;
    this.dealt[bit >> 3]! |= 1 << (bit & 7);
    this.recent = [...this.recent, at].slice(-VARIETY_MEMORY);
  }

  nextBlock(): void {
    this.blockStart += BLOCK_SIZE;
    this.dealt.fill(0);
  }

  encode(): string {
    const used = this.dealt.subarray(0, this.dealt.findLastIndex(byte => byte > 0) + 1);
    return encodeCursor([this.blockStart, used.toString('base64url'), this.recent]);
  }
}
