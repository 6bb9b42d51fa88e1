export * from '../../../dev/automation/app';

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
