import {screen} from '@testing-library/react-native';
import {buildBid} from '~dev/builders';
import {renderBidDetail} from '~test/actions/bids';
import {fillField, getButton, pressButton, pressButtons} from '~test/actions/controls';
import {renderApp} from '~test/renderApp';

describe('the bid form', () => {
  test('stores every field without surrounding spaces', async () => {
    const {store} = await renderApp({bids: [buildBid()]});
    await pressButton('New Bid');
    await fillField('Customer name', ' Okafor ');
    await fillField('Phone', '614 555 0101');
    await fillField('Email', 'okafor@example.com ');
    await fillField('Job name', 'Patio');
    await fillField('Site address', '9 Elm St');
    await fillField('Note to customer', 'Starts Monday');
    await fillField('Private notes', 'Gate code 4412');

    await pressButton('Save');

    expect(Object.values(store.getState().bids.entities).at(-1)).toMatchObject({
      customer: {
        name: 'Okafor',
        phone: '614 555 0101',
        email: 'okafor@example.com',
        siteAddress: '9 Elm St',
      },
      jobName: 'Patio',
      customerNote: 'Starts Monday',
      notes: 'Gate code 4412',
    });
  });

  test('is replaced by the new bid, so Back returns to the list', async () => {
    await renderApp({bids: [buildBid()]});
    await pressButton('New Bid');
    await fillField('Customer name', 'Okafor');

    await pressButtons('Save', 'Back');

    expect(getButton(/^Alvarez/)).toBeOnTheScreen();
  });

  test('blocks Save for an incomplete email', async () => {
    await renderBidDetail(buildBid());
    await pressButton('Edit customer');

    await fillField('Email', 'alvarez@');

    expect(getButton('Save')).toBeDisabled();
  });

  test('shows an edit on Bid Detail', async () => {
    await renderBidDetail(buildBid());
    await pressButtons('More actions', 'Edit details');
    await fillField('Private notes', 'Gate code 4412');

    await pressButton('Save');

    expect(screen.getByText('Gate code 4412')).toBeOnTheScreen();
  });
});
