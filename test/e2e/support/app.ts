/**
 * Opens the app with its services exposed as `window.services`.
 * `prepareServices(services, argument)` runs in the page before the app mounts,
 * on every load, and may seed data or replace a service to inject a fault.
 */
export async function openApp(page, prepareServices?, argument?) {
  if (prepareServices) {
    await page.addInitScript(
      `window.prepareServices = services => (${prepareServices})(services, ${JSON.stringify(argument)})`,
    );
  }
  await page.goto('/test/e2e/support/app.html');
  await page
    .getByRole('tab', { name: 'Gallery' })
    .waitFor({ timeout: 120_000 });
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function selectTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).tap();
}

export function selectOption(scope, name) {
  return scope.getByRole('radio', { name, exact: true }).tap();
}

/** Returns every stored project, newest first. */
export function readStoredProjects(page) {
  return page.evaluate(async () => {
    const { projects } = window.services;
    const summaries = await projects.list();
    return Promise.all(summaries.map(({ id }) => projects.get(id)));
  });
}

/** Moves the app to the background or foreground, as `AppState` reports it. */
export function setAppVisibility(page, visibilityState) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
