import { NEW_INSPECTOR_LOGIN } from '../dev/seed/logins.js';
import { expect, test } from './support/fixtures.js';

test('shows the seeded week to the test login', async ({ page, phone }) => {
  await phone.signIn();

  await expect(page.getByRole('button', { name: /^Harbour Point Offices/ })).toBeVisible();
});

test('shows no assignments to the second test login', async ({ page, phone }) => {
  await phone.signIn(NEW_INSPECTOR_LOGIN);

  await expect(page.getByText('No assignments yet.')).toBeVisible();
});

test('keeps the session and the assignments across an offline restart', async ({ page, phone }) => {
  await phone.signIn();

  await phone.setOnline(false);
  await phone.restart();

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Harbour Point Offices/ })).toBeVisible();
});

test('syncs on reconnecting after an offline restart', async ({ page, phone, server }) => {
  await phone.signIn();
  await phone.setOnline(false);
  await phone.restart();
  await server.query(
    "UPDATE assignments SET site_name = 'Quay House' WHERE building = 'Building B'",
  );

  await phone.setOnline(true);

  await expect(page.getByRole('button', { name: /^Quay House/ })).toBeVisible();
});
