/** A string `name` must match the whole label. */
export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });

// Screens below the current one stay in the document, hidden.
export const getVisible = (page, testId) => page.getByTestId(testId).filter({ visible: true });

export const openTab = (page, name) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) }).tap();

export async function goBack(page) {
  await getButton(page, 'Back').last().tap();
}
