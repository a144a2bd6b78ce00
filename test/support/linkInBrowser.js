// Agrees to link an account in the app, and then on the vendor's consent page.

export async function agreeToLink(app, page, member) {
  // The imported night would bring a greeting down over the Back button.
  await app.setSwitches({ notifications: 'refused' });
  const opening = page.waitForEvent('popup');
  await app.tap('Agree and continue');
  const consent = await opening;
  if (member) await consent.getByLabel('Member number').fill(String(member));
  await consent.getByRole('button', { name: 'Allow' }).click({ noWaitAfter: true });
}
