// The pages of a vendor's stand-in.
import { randomInt } from 'node:crypto';

import { LINK_RETURN_URL } from '@passada/domain/devices/catalogue';

const page = (title, content) => `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width" />
  <title>${title}</title>
  <style>
    body { font: 16px system-ui; max-width: 340px; margin: 48px auto; padding: 0 16px }
    form { display: grid; gap: 12px; margin-bottom: 32px }
    input, button { font: inherit; padding: 12px }
  </style>
  <h1>${title}</h1>
  ${content}
</html>`;

export const consentPage = ({ name }) =>
  page(
    `${name} stand-in`,
    `<form method="post">
      <p>Passada would like to read your workouts, sleep and daily activity.</p>
      <label for="member">Member number</label>
      <input id="member" name="member" type="number" value="${randomInt(1e6, 1e7)}" required />
      <button name="answer" value="allow">Allow</button>
      <button name="answer" value="deny">Deny</button>
    </form>
    <a href="/" target="_blank">Members and their watches</a>`,
  );

const memberForm = ({ id, guides }) => `<form method="post">
  <h2>Member ${id}</h2>
  ${[...guides.values()].map((guide) => `<span>${guide.localDate}: ${guide.name}</span>`).join('')}
  <button formaction="/members/${id}/run">Finish a run now</button>
  <button formaction="/members/${id}/withdraw">Withdraw Passada’s access</button>
</form>`;

export const membersPage = ({ name }, members) =>
  page(
    `${name} members`,
    [...members.values()].map(memberForm).join('') || 'Nobody has linked yet.',
  );

/** Stands in for the app's own address, which a browser can't open. A phone goes on to that. */
export const RETURN_PAGE = page(
  'Back to Passada',
  `<script>
    if (window.opener) opener.postMessage({ returnedTo: location.href }, '*');
    else location.replace('${LINK_RETURN_URL}' + location.search);
  </script>`,
);
