import {buildBid, buildSentBid, buildSettings, UNSENT_STATE} from '~dev/builders';
import {applySend, applySnooze, applyStatus, applyUndoSend} from './status';

const SENT_AT = '2027-03-02T15:00:00.000Z';
const NOW = '2027-03-12T15:00:00.000Z';
const CONTEXT = {settings: buildSettings(), now: new Date(NOW)};

describe('applyStatus', () => {
  test('records the time and total when a draft is marked active', () => {
    expect(applyStatus(buildBid(), 'active', CONTEXT)).toMatchObject({
      status: 'active',
      sentAt: NOW,
      sentTotalCents: 342078,
      stateBeforeSend: null,
    });
  });

  test('copies the quote settings into a bid that leaves Draft', () => {
    const settings = buildSettings({quoteTerms: 'Net 10', quoteValidDays: 14, mixPsi: 3500});

    expect(
      applyStatus(buildBid(), 'active', {...CONTEXT, settings}).settingsSnapshot,
    ).toMatchObject({quoteTerms: 'Net 10', quoteValidDays: 14, mixPsi: 3500, createdAt: NOW});
  });

  test.each(['awarded', 'lost'])('records when an active bid is %s', status => {
    expect(applyStatus(buildSentBid(), status, CONTEXT)).toMatchObject({status, decidedAt: NOW});
  });

  test.each(['awarded', 'lost'])('restarts the follow-up of a reopened %s bid', status => {
    expect(applyStatus(buildSentBid({status}), 'active', CONTEXT)).toMatchObject({
      status: 'active',
      sentAt: SENT_AT,
      decidedAt: null,
      lastFollowUpAt: NOW,
    });
  });

  test.each([
    ['draft', 'awarded'],
    ['draft', 'lost'],
    ['active', 'active'],
    ['active', 'draft'],
    ['awarded', 'lost'],
    ['lost', 'awarded'],
  ])('ignores the transition from %s to %s', (status, nextStatus) => {
    const bid = status === 'draft' ? buildBid() : buildSentBid({status});

    expect(applyStatus(bid, nextStatus, CONTEXT)).toBe(bid);
  });
});

describe('applySend', () => {
  test('activates a draft and leaves the send unconfirmed', () => {
    expect(applySend(buildBid(), CONTEXT)).toMatchObject({
      status: 'active',
      sentAt: NOW,
      stateBeforeSend: UNSENT_STATE,
    });
  });

  test('keeps sentAt when the same quote is sent again', () => {
    expect(applySend(buildSentBid(), CONTEXT).sentAt).toBe(SENT_AT);
  });

  test('restarts the dates when the total has changed', () => {
    const bid = buildSentBid({sentTotalCents: 300000, lastFollowUpAt: SENT_AT});

    expect(applySend(bid, CONTEXT)).toMatchObject({
      sentAt: NOW,
      sentTotalCents: 342078,
      lastFollowUpAt: null,
    });
  });

  test('renews sentAt when the quote has expired', () => {
    expect(applySend(buildSentBid({sentAt: '2027-01-04T15:00:00.000Z'}), CONTEXT).sentAt).toBe(NOW);
  });

  test('records only the total when an awarded bid is sent again', () => {
    const bid = buildSentBid({status: 'awarded', sentTotalCents: 300000});

    expect(applySend(bid, CONTEXT)).toEqual({
      ...bid,
      sentTotalCents: 342078,
      stateBeforeSend: expect.any(Object),
    });
  });

  test('leaves a first send unconfirmed after a second attempt on the same day', () => {
    const bid = applySend(buildBid(), CONTEXT);

    expect(applySend(bid, CONTEXT).stateBeforeSend).toEqual(UNSENT_STATE);
  });

  test('confirms a first send when the quote is sent again on a later day', () => {
    const bid = buildSentBid({stateBeforeSend: UNSENT_STATE});

    expect(applySend(bid, CONTEXT).stateBeforeSend).toBeNull();
  });
});

describe('applyUndoSend', () => {
  test('restores the draft after an unconfirmed send', () => {
    expect(applyUndoSend(applySend(buildBid(), CONTEXT))).toEqual(buildBid());
  });

  test('restores the total and date that the customer holds after a repeated send', () => {
    const bid = buildSentBid({sentTotalCents: 300000});

    expect(applyUndoSend(applySend(bid, CONTEXT))).toEqual(bid);
  });

  test('ignores a confirmed send', () => {
    const bid = buildSentBid();

    expect(applyUndoSend(bid)).toBe(bid);
  });
});

describe('applySnooze', () => {
  test('restarts the follow-up of an active bid', () => {
    expect(applySnooze(buildSentBid(), CONTEXT).lastFollowUpAt).toBe(NOW);
  });

  test('ignores a decided bid', () => {
    expect(applySnooze(buildSentBid({status: 'lost'}), CONTEXT).lastFollowUpAt).toBeNull();
  });
});
