import { createProject } from '../../support/projects';
import { getButton, openApp } from './app';

/** Builds one project for each name, the first being the newest. */
export function createNamedProjects(names) {
  return names.map((name, index) =>
    createProject({
      name,
      updatedAt: new Date(2025, 0, 4, 12, -index).toISOString(),
    }),
  );
}

/** Opens the app with `projects` stored. A reload keeps the test's changes. */
export async function openGallery(page, projects) {
  await openApp(
    page,
    async (services, seededProjects) => {
      if (!sessionStorage.getItem('isSeeded')) {
        sessionStorage.setItem('isSeeded', 'true');
        await Promise.all(seededProjects.map(services.projects.put));
      }
    },
    projects,
  );
  await getMenuButtons(page).first().waitFor();
}

export function getMenuButtons(page) {
  return page.getByRole('button', { name: /^Options for / });
}

export function getCard(page, name) {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }) });
}

/** Returns the names of the mounted cards in reading order, which the DOM does not keep. */
export function readCardNames(page) {
  return getMenuButtons(page).evaluateAll(buttons =>
    buttons
      .map(button => ({
        label: button.ariaLabel,
        box: button.getBoundingClientRect(),
      }))
      .sort(
        (first, second) =>
          first.box.y - second.box.y || first.box.x - second.box.x,
      )
      .map(({ label }) => label.replace('Options for ', '')),
  );
}

export async function chooseMenuItem(page, name, itemLabel) {
  await getButton(page, `Options for ${name}`).tap();
  await getButton(page, itemLabel).tap();
}

export async function deleteDesign(page, name) {
  await chooseMenuItem(page, name, 'Delete');
  await getButton(page.getByRole('alertdialog'), 'Delete').tap();
}

export function listThumbnailFiles(page) {
  return page.evaluate(() => window.services.files.listFiles('thumbnails'));
}
