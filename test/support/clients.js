import { button } from './browser.js';

/** Fills an empty ClientField. A scene passes its own words for "Choose a client" as `label`. */
export const chooseClient = async (page, name, label = 'Choose a client') => {
  await button(page, label).click();
  const picker = page.getByRole('dialog', { name: 'Clients', exact: true });
  await picker.locator('input').fill(name);
  await picker.getByRole('button', { name }).first().click();
};
