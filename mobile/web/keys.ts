const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'switch', 'tab'];

const isControl = (target: EventTarget | null): target is HTMLElement =>
  target instanceof HTMLElement && CONTROL_ROLES.includes(target.getAttribute('role') ?? '');

interface Focused {
  control: HTMLElement;
  testID: string | undefined;
  list: HTMLElement;
}

/**
 * A long list drops the buttons that scroll away, or reuses them for other records. A key then goes
 * to the list, so that it still scrolls, and never presses a button that was not the one chosen.
 */
export function keepKeysWithLists() {
  let focused: Focused | undefined;

  function passToList() {
    if (!focused) return;
    const { control, testID, list } = focused;
    const isLost = control.isConnected
      ? control.dataset.testid !== testID && document.activeElement === control
      : document.activeElement === document.body;
    if (isLost) list.focus({ preventScroll: true });
  }
  const reuse = new MutationObserver(passToList);

  addEventListener('focusin', ({ target: control }) => {
    // React focuses a button again after it has moved it.
    if (control === focused?.control) return passToList();
    reuse.disconnect();
    focused = undefined;
    if (!isControl(control)) return;
    const list = control.parentElement?.closest<HTMLElement>('[tabindex]');
    if (list) focused = { control, testID: control.dataset.testid, list };
    // A focus ring must leave at once. After a tap that can wait for a key, and costs the tap nothing.
    if (control.matches(':focus-visible')) {
      reuse.observe(control, { attributeFilter: ['data-testid'] });
    }
  });
  // Tab goes on from where the button stood.
  addEventListener('keydown', ({ key }) => ['Tab', 'Shift'].includes(key) || passToList(), true);
}

/** Space presses every control, as the roles promise. react-native-web lets it press only buttons. */
export function pressWithSpace() {
  addEventListener(
    'keydown',
    event => {
      const { key, target, repeat } = event;
      if (key !== ' ' || !isControl(target) || target instanceof HTMLButtonElement) return;
      event.preventDefault();
      if (!repeat) target.click();
    },
    true,
  );
}
