/** Fills in and submits the fake processor's sheet. */
export const payWith = async (page, number) => {
  const sheet = page.frameLocator('iframe');
  await sheet.getByLabel('Card number').fill(number);
  await sheet.getByLabel('Expiry').fill('1299');
  await sheet.getByLabel('Security code').fill('123');
  await sheet.getByRole('button', { name: /^Pay €/ }).click();
};
