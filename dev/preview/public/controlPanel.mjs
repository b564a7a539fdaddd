import { getState, subscribe, updateState } from './deviceState.mjs';

const PERMISSION_LABELS = {
  granted: 'Granted',
  notAsked: 'Not asked yet',
  denied: 'Denied',
  blocked: 'Blocked',
};

const form = document.getElementById('controls');

function readControl(control) {
  if (control.type === 'checkbox') {
    return control.checked;
  }
  return control.type === 'number' ? Number(control.value) : control.value;
}

function createSharedItemElement({ fileName, objectUrl, message, url }) {
  const element = document.createElement('li');
  if (message) {
    element.textContent = message;
    return element;
  }
  const link = Object.assign(document.createElement('a'), {
    textContent: fileName ?? url,
    href: objectUrl ?? url,
    target: '_blank',
  });
  if (fileName) {
    link.download = fileName;
  }
  element.append(link);
  return element;
}

function renderState(state) {
  for (const control of form.querySelectorAll('[name]')) {
    control[control.type === 'checkbox' ? 'checked' : 'value'] =
      state[control.name];
  }
  const ticket = document.getElementById('ticket');
  ticket.hidden = !state.lastTicketSvg;
  ticket.src = `data:image/svg+xml,${encodeURIComponent(state.lastTicketSvg)}`;
  document.getElementById('no-ticket').hidden = !ticket.hidden;
  document.getElementById('nothing-shared').hidden =
    state.sharedItems.length > 0;
  document
    .getElementById('shared-items')
    .replaceChildren(
      ...state.sharedItems.map(createSharedItemElement).reverse(),
    );
}

for (const select of form.querySelectorAll('.permission')) {
  select.append(
    ...Object.entries(PERMISSION_LABELS).map(
      ([value, label]) => new Option(label, value),
    ),
  );
}
form.addEventListener('change', ({ target }) =>
  updateState({ [target.name]: readControl(target) }),
);
document.getElementById('restart').addEventListener('click', () => {
  document.querySelector('iframe').src = 'app.html';
});
subscribe(state => state, renderState);
renderState(getState());
