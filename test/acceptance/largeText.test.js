import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { openTab } from '../support/controls.js';
import { createTestServer, renderSignedInApp } from '../support/renderApp.js';

const PHONE_WIDTH = 390;

beforeEach(() => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });
});

test('gives a site name twice as many lines at twice the font scale', async () => {
  const server = createTestServer();
  server.office.addAssignment({ siteName: 'Elmfield Primary School' });

  await renderSignedInApp({ server });

  expect(await screen.findByText('Elmfield Primary School')).toHaveProp('numberOfLines', 4);
});

test('stacks the pending counts at twice the font scale', async () => {
  await renderSignedInApp();

  await openTab('Sync');

  const card = await screen.findByLabelText('0 pending observations');
  expect(StyleSheet.flatten(card.props.style).flexBasis).toBeGreaterThan(PHONE_WIDTH / 2);
});
