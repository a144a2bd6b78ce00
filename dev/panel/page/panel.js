// Draws the dev panel and keeps its inbox and clock fresh.
const HOUR_MS = 3_600_000;

const byId = (id) => document.getElementById(id);

function element(tag, properties, ...children) {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
}

let overview;

async function refresh() {
  overview = await (await fetch('overview')).json();
  byId('now').textContent = new Date(overview.now).toLocaleString('en-GB', {
    dateStyle: 'full',
    timeStyle: 'short',
  });
  // Redrawing an unchanged inbox would drop the selection of someone copying a code.
  const newest = String(overview.inbox[0]?.code);
  if (byId('inbox').dataset.newest === newest) return;
  byId('inbox').dataset.newest = newest;
  byId('inbox').replaceChildren(
    ...overview.inbox.map(({ to, code }) => element('li', {}, to, element('strong', {}, code))),
  );
}

async function post(path, body) {
  const reply = await fetch(path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  byId('problem').textContent = reply.ok ? '' : (await reply.json()).message;
  await refresh();
  return reply.ok;
}

const next = (weekday, hour) => (now) => {
  const then = new Date(now);
  then.setHours(hour, 5, 0, 0);
  while (then.getDay() !== weekday || then <= now) then.setDate(then.getDate() + 1);
  return then.getTime();
};

const JUMPS = {
  '+1 hour': (now) => now + HOUR_MS,
  '+1 day': (now) => now + 24 * HOUR_MS,
  'Saturday evening': next(6, 18),
  'Monday morning': next(1, 7),
};

const jumpButton = ([label, from]) =>
  element('button', { onclick: () => post('clock', { to: from(overview.now) }) }, label);

function sampleRow({ email, description }) {
  async function create({ target }) {
    Object.assign(target, { disabled: true, textContent: 'Creating…' });
    target.textContent = (await post('samples', { email })) ? 'Ready' : 'Failed';
  }
  const who = element('span', {}, email, element('small', {}, description));
  return element('li', {}, who, element('button', { onclick: create }, 'Create'));
}

function switchRow({ name, label, options }) {
  const choices = options.map((option) =>
    element('option', { selected: option === overview.switches[name] }, option),
  );
  const onchange = ({ target }) => post('switches', { [name]: options[target.selectedIndex] });
  return element(
    'li',
    {},
    element('label', {}, label, element('select', { onchange }, ...choices)),
  );
}

await refresh();
byId('app').href = overview.appUrl;
byId('jumps').append(...Object.entries(JUMPS).map(jumpButton));
byId('samples').append(...overview.samples.map(sampleRow));
byId('switches').append(...overview.switchList.map(switchRow));
setInterval(refresh, 1000);
