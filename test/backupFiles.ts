import { buildPickedFile } from './builders';
import minimalBackup from './fixtures/backup-v1-minimal.json';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

export async function pickBackupFile(services, content, buttonName = /^Import backup/) {
  services.filePicker.pickFile.mockResolvedValueOnce(buildPickedFile(content));
  await pressButton(buttonName);
}

/** Imports the minimal backup through Settings, then launches again at `initialUrl`. */
export async function renderWithMinimalBackup(initialUrl) {
  const { services, restartApp } = await renderApp({ initialUrl: '/settings' });
  await pickBackupFile(services, minimalBackup);
  await pressButton('Replace all');
  return restartApp({ initialUrl });
}
