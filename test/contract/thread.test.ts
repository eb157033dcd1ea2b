import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  applyMessage,
  applyReadReceipt,
  extendHistory,
} from '@/utils/conversations';
import { buildThreadRows } from '@/utils/threadRows';
import type { Conversation, Message } from '@contract/chat';

const OPTIONS = { seed: 9, numRuns: 200 };

const CONVERSATION = {
  owner: { id: 'owner' },
  other: { id: 'other' },
  lastMessage: null,
  unreadCount: 0,
  otherReadSequence: 0,
} as Conversation;

const sequencesArbitrary = fc.array(fc.integer({ min: 1, max: 8 }), {
  maxLength: 40,
});

/** `sentAt` has no offset, so it is on the same day in every time zone. */
function buildMessage(
  sequence: number,
  senderId = 'other',
  sentAt = '2027-04-10T09:00',
) {
  return {
    id: `message-${sequence}`,
    sequence,
    senderId,
    sentAt,
    text: 'Hi',
  } as Message;
}

describe('extendHistory', () => {
  test('leaves no gap and no duplicate, whatever the order of the frames', () => {
    fc.assert(
      fc.property(sequencesArbitrary, sequences => {
        const history = sequences.reduce<Message[]>(
          (messages, sequence) =>
            extendHistory(messages, [buildMessage(sequence)]),
          [],
        );
        expect(history.map(message => message.sequence)).toEqual(
          history.map((_, index) => history.length - index),
        );
      }),
      OPTIONS,
    );
  });

  test('takes the new part of a page that overlaps the history', () => {
    const [first, second, third] = [1, 2, 3].map(sequence =>
      buildMessage(sequence),
    );
    expect(extendHistory([first], [first, second, third])).toEqual([
      third,
      second,
      first,
    ]);
  });
});

describe('a cached conversation', () => {
  test('is unchanged by messages that it has already seen', () => {
    fc.assert(
      fc.property(sequencesArbitrary, sequences => {
        const messages = sequences.map(sequence => buildMessage(sequence));
        const conversation = messages.reduce(applyMessage, CONVERSATION);
        expect(messages.reduce(applyMessage, conversation)).toBe(conversation);
      }),
      OPTIONS,
    );
  });

  test('stays unread when a message arrives before the receipt of an earlier one', () => {
    const conversation = [buildMessage(1), buildMessage(2)].reduce(
      applyMessage,
      CONVERSATION,
    );
    const receipt = {
      conversationId: '',
      messageId: '',
      readerId: 'owner',
      sequence: 1,
    };
    expect(applyReadReceipt(conversation, receipt).unreadCount).toBe(1);
  });
});

describe('buildThreadRows', () => {
  test('starts a day at midnight', () => {
    const history = [
      buildMessage(3, 'other', '2027-04-11T00:01'),
      buildMessage(2, 'other', '2027-04-10T23:59'),
      buildMessage(1, 'other', '2027-04-10T08:00'),
    ];
    expect(
      buildThreadRows(CONVERSATION, history, []).map(row => row.startsDay),
    ).toEqual([true, false, true]);
  });

  test('ends a group where the read position falls', () => {
    const history = [3, 2, 1].map(sequence => buildMessage(sequence, 'owner'));
    expect(
      buildThreadRows({ ...CONVERSATION, otherReadSequence: 2 }, history, []),
    ).toMatchObject([
      { status: 'sent', endsGroup: true },
      { status: 'read', endsGroup: true },
      { status: 'read', endsGroup: false },
    ]);
  });
});
